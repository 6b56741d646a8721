import type { Lab, Rgb } from '@/types/color.types';
import { convertLabToRgb, convertRgbToLab } from '@/utils/color/convert-lab';

/** `hex` has the form `#RRGGBB`. */
export function convertHexToRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return { r: value >> 16, g: (value >> 8) & 0xff, b: value & 0xff };
}

/** Returns upper-case `#RRGGBB`. The channels must be integers. */
export function convertRgbToHex({ r, g, b }: Rgb): string {
  return `#${((r << 16) | (g << 8) | b).toString(16).padStart(6, '0').toUpperCase()}`;
}

export function convertHexToLab(hex: string): Lab {
  return convertRgbToLab(convertHexToRgb(hex));
}

/** Clips a color outside the sRGB gamut. */
export function convertLabToHex(lab: Lab): string {
  return convertRgbToHex(convertLabToRgb(lab));
}
