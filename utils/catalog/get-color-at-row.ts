import type { Catalog, CatalogColor } from '@/types/catalog.types';
import { getCollection } from '@/utils/catalog/get-collection';
import { getPaintLabs } from '@/utils/catalog/get-paint-labs';
import { convertRgbToHex } from '@/utils/color/convert-hex';

/** Creates a new object on every call, so compare colors by `id`. */
export function getColorAtRow(
  { brands, paints, standards }: Catalog,
  rowIndex: number,
): CatalogColor {
  const labs = getPaintLabs(paints);
  const brand = brands[paints.brandIndexes[rowIndex]];
  const code = paints.codes[rowIndex];
  const rgb = paints.rgbValues[rowIndex];
  return {
    id: paints.ids[rowIndex],
    brand,
    name: paints.fullNameFlags[rowIndex] ? paints.names[rowIndex] : `${brand} ${code}`,
    code,
    hex: convertRgbToHex({ r: rgb >> 16, g: (rgb >> 8) & 0xff, b: rgb & 0xff }),
    lab: { L: labs.L[rowIndex], a: labs.a[rowIndex], b: labs.b[rowIndex] },
    lrv: paints.lrvValues[rowIndex],
    collection: getCollection(brand, code),
    refs: {
      pantone: standards.pantone.codes[paints.pantoneIndexes[rowIndex]],
      ral: standards.ralClassic.codes[paints.ralClassicIndexes[rowIndex]],
      ncs: standards.ncs.codes[paints.ncsIndexes[rowIndex]],
    },
  };
}
