import type { Catalog, CatalogColor, CrossReference, StandardKey } from '@/types/catalog.types';
import { findNearestRows } from '@/utils/catalog/find-nearest-rows';
import { getLabIndex } from '@/utils/catalog/get-lab-index';
import { convertLabToHex } from '@/utils/color/convert-hex';

const SYSTEMS: readonly (readonly [StandardKey, CrossReference['system']])[] = [
  ['pantone', 'Pantone'],
  ['ralClassic', 'RAL Classic'],
  ['ralDesign', 'RAL Design'],
  ['ncs', 'NCS'],
];

/** Returns the nearest Pantone, RAL Classic, RAL Design and NCS entries, in that order. */
export function findCrossReferences(
  catalog: Catalog,
  color: Pick<CatalogColor, 'lab'>,
): CrossReference[] {
  return SYSTEMS.map(([key, system]) => {
    const standard = catalog.standards[key];
    const [{ rowIndex, deltaE }] = findNearestRows(getLabIndex(standard), color.lab, 1);
    return {
      system,
      code: standard.codes[rowIndex],
      hex: convertLabToHex({
        L: standard.L[rowIndex],
        a: standard.a[rowIndex],
        b: standard.b[rowIndex],
      }),
      deltaE: key === 'ncs' ? null : deltaE,
    };
  });
}
