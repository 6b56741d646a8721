import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

const NAVAL_ID = 'sherwin-williams-sw-6244';

/** The text of a catalog like the bundled one, in which Naval is named "Naval Reissue". */
export function createCatalogUpdate({ revisionOffset = 1, navalId = NAVAL_ID } = {}) {
  const { revision, paints, ...otherFields } = loadBundledCatalog();
  const rowIndex = paints.ids.indexOf(NAVAL_ID);
  return JSON.stringify({
    ...otherFields,
    revision: revision + revisionOffset,
    paints: {
      ...paints,
      ids: paints.ids.with(rowIndex, navalId),
      names: paints.names.with(rowIndex, 'Naval Reissue'),
    },
  });
}
