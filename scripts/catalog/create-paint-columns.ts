import { BRANDS } from '@/constants/brands';
import type { Paint } from '@/scripts/catalog/paint.types';
import type { Catalog, PaintColumns, StandardColumns } from '@/types/catalog.types';
import { findNearestRows } from '@/utils/catalog/find-nearest-rows';
import { getLabIndex } from '@/utils/catalog/get-lab-index';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertLabToXyz } from '@/utils/color/convert-lab';

/** Dunn-Edwards publishes LRVs about 7% below the luminance of its screen values. */
const DUNN_EDWARDS_LRV_RATIO = 0.93;

export function createPaintColumns(
  paints: readonly Paint[],
  standards: Catalog['standards'],
): PaintColumns {
  // Row order breaks ties in search, so the more widely sold brand precedes at equal L*.
  const rows = paints
    .map((paint) => ({
      ...paint,
      lab: convertHexToLab(paint.hex),
      brandIndex: BRANDS.indexOf(paint.brand),
    }))
    .sort(
      (first, second) =>
        first.lab.L - second.lab.L ||
        first.brandIndex - second.brandIndex ||
        Number(second.hasFullName) - Number(first.hasFullName),
    );
  const findNearestIndexes = (standard: StandardColumns): number[] =>
    rows.map(({ lab }) => findNearestRows(getLabIndex(standard), lab, 1)[0].rowIndex);

  return {
    ids: rows.map(({ id }) => id),
    brandIndexes: rows.map(({ brandIndex }) => brandIndex),
    codes: rows.map(({ code }) => code),
    names: rows.map(({ name }) => name),
    fullNameFlags: rows.map(({ hasFullName }) => Number(hasFullName)),
    rgbValues: rows.map(({ hex }) => parseInt(hex.slice(1), 16)),
    lrvValues: rows.map(estimateLrv),
    pantoneIndexes: findNearestIndexes(standards.pantone),
    ralClassicIndexes: findNearestIndexes(standards.ralClassic),
    ncsIndexes: findNearestIndexes(standards.ncs),
  };
}

function estimateLrv({ brand, hex }: Paint): number {
  const [, luminance] = convertLabToXyz(convertHexToLab(hex));
  return Math.round(100 * luminance * (brand === 'Dunn-Edwards' ? DUNN_EDWARDS_LRV_RATIO : 1));
}
