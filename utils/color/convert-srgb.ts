import { LINEAR_RGB_TO_XYZ, XYZ_TO_LINEAR_RGB } from '@/constants/color-spaces';
import type { LinearRgb, Rgb, Xyz } from '@/types/color.types';
import { transformVector } from '@/utils/color/transform-vector';

/** The inverse sRGB transfer function (IEC 61966-2-1), from 0–255 to linear 0–1. */
export function decodeSrgbChannel(channel: number): number {
  const encoded = channel / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** The sRGB transfer function, from linear light to an integer clipped to 0–255. */
export function encodeSrgbChannel(linear: number): number {
  const encoded = linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(255 * Math.min(1, Math.max(0, encoded)));
}

/** `decodeSrgbChannel` for each byte, for loops over many pixels. */
export const LINEAR_BY_SRGB_BYTE = Float64Array.from({ length: 256 }, (_, byte) =>
  decodeSrgbChannel(byte),
);

export function convertRgbToLinearRgb({ r, g, b }: Rgb): LinearRgb {
  return [decodeSrgbChannel(r), decodeSrgbChannel(g), decodeSrgbChannel(b)];
}

export function convertLinearRgbToRgb([r, g, b]: LinearRgb): Rgb {
  return { r: encodeSrgbChannel(r), g: encodeSrgbChannel(g), b: encodeSrgbChannel(b) };
}

export function convertLinearRgbToXyz(linearRgb: LinearRgb): Xyz {
  return transformVector(LINEAR_RGB_TO_XYZ, linearRgb);
}

export function convertXyzToLinearRgb(xyz: Xyz): LinearRgb {
  return transformVector(XYZ_TO_LINEAR_RGB, xyz);
}
