import { D65_WHITE, LAB_EPSILON, LAB_KAPPA } from '@/constants/color-spaces';
import type { Lab, Rgb, Xyz } from '@/types/color.types';
import {
  convertLinearRgbToRgb,
  convertLinearRgbToXyz,
  convertRgbToLinearRgb,
  convertXyzToLinearRgb,
} from '@/utils/color/convert-srgb';

export function convertXyzToLab(xyz: Xyz): Lab {
  const fx = compressRatio(xyz[0] / D65_WHITE[0]);
  const fy = compressRatio(xyz[1]);
  const fz = compressRatio(xyz[2] / D65_WHITE[2]);
  return { L: 116 * fy - 16, a: 500 * (fx - fy), b: 200 * (fy - fz) };
}

export function convertLabToXyz({ L, a, b }: Lab): Xyz {
  const fy = (L + 16) / 116;
  return [
    expandRatio(fy + a / 500) * D65_WHITE[0],
    expandRatio(fy),
    expandRatio(fy - b / 200) * D65_WHITE[2],
  ];
}

export function convertRgbToLab(rgb: Rgb): Lab {
  return convertXyzToLab(convertLinearRgbToXyz(convertRgbToLinearRgb(rgb)));
}

/** Clips a color outside the sRGB gamut. */
export function convertLabToRgb(lab: Lab): Rgb {
  return convertLinearRgbToRgb(convertXyzToLinearRgb(convertLabToXyz(lab)));
}

function compressRatio(ratio: number): number {
  return ratio > LAB_EPSILON ? Math.cbrt(ratio) : (LAB_KAPPA * ratio + 16) / 116;
}

function expandRatio(compressed: number): number {
  const cube = compressed * compressed * compressed;
  return cube > LAB_EPSILON ? cube : (116 * compressed - 16) / LAB_KAPPA;
}
