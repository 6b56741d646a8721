import { D65_WHITE, LAB_EPSILON, LAB_KAPPA, LINEAR_RGB_TO_XYZ } from '@/constants/color-spaces';
import type { LabColumns, PaintColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { LINEAR_BY_SRGB_BYTE } from '@/utils/color/convert-srgb';

/**
 * The file stores no Lab for paints, because rounded values would change rankings. This is
 * `convertRgbToLab` unrolled: without a JIT, its calls and tuples double the time of this loop.
 */
export const getPaintLabs = memoizeByIdentity(({ rgbValues }: PaintColumns): LabColumns => {
  const { cbrt } = Math;
  const [[xr, xg, xb], [yr, yg, yb], [zr, zg, zb]] = LINEAR_RGB_TO_XYZ;
  const [whiteX, , whiteZ] = D65_WHITE;
  const L = new Float64Array(rgbValues.length);
  const a = new Float64Array(rgbValues.length);
  const b = new Float64Array(rgbValues.length);

  for (let rowIndex = 0; rowIndex < rgbValues.length; rowIndex++) {
    const rgb = rgbValues[rowIndex];
    const red = LINEAR_BY_SRGB_BYTE[rgb >> 16];
    const green = LINEAR_BY_SRGB_BYTE[(rgb >> 8) & 0xff];
    const blue = LINEAR_BY_SRGB_BYTE[rgb & 0xff];
    const x = (xr * red + xg * green + xb * blue) / whiteX;
    const y = yr * red + yg * green + yb * blue;
    const z = (zr * red + zg * green + zb * blue) / whiteZ;
    const fx = x > LAB_EPSILON ? cbrt(x) : (LAB_KAPPA * x + 16) / 116;
    const fy = y > LAB_EPSILON ? cbrt(y) : (LAB_KAPPA * y + 16) / 116;
    const fz = z > LAB_EPSILON ? cbrt(z) : (LAB_KAPPA * z + 16) / 116;
    L[rowIndex] = 116 * fy - 16;
    a[rowIndex] = 500 * (fx - fy);
    b[rowIndex] = 200 * (fy - fz);
  }
  return { L, a, b };
});
