import type { LabColumns, PaintColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLinearRgbToXyz, LINEAR_BY_SRGB_BYTE } from '@/utils/color/convert-srgb';

/** The file stores no Lab, because rounded values would change rankings. */
export const getPaintLabs = memoizeByIdentity(({ rgbValues }: PaintColumns): LabColumns => {
  const L = new Float64Array(rgbValues.length);
  const a = new Float64Array(rgbValues.length);
  const b = new Float64Array(rgbValues.length);
  rgbValues.forEach((rgb, rowIndex) => {
    const lab = convertXyzToLab(
      convertLinearRgbToXyz([
        LINEAR_BY_SRGB_BYTE[rgb >> 16],
        LINEAR_BY_SRGB_BYTE[(rgb >> 8) & 0xff],
        LINEAR_BY_SRGB_BYTE[rgb & 0xff],
      ]),
    );
    L[rowIndex] = lab.L;
    a[rowIndex] = lab.a;
    b[rowIndex] = lab.b;
  });
  return { L, a, b };
});
