import { readFileSync } from 'node:fs';
import type { Rgb } from '@/types/color.types';

const PROFILE_PATH = 'pdfjs-dist/iccs/CGATS001Compat-v2-micro.icc';

/** The share of the gray component that is black ink, calibrated against Behr's published values. */
const BLACK_GENERATION_RATIO = 0.3;

/**
 * Most Behr source values are CMYK converted to RGB without a profile. The returned function
 * inverts that conversion and repeats it through a press profile.
 */
export async function createBehrCorrection(): Promise<(rgb: Rgb) => Rgb> {
  const { instantiate, INTENT_RELATIVE_COLORIMETRIC, TYPE_CMYK_8, TYPE_RGB_8 } =
    await import('lcms-wasm');
  const lcms = await instantiate();
  const profileBytes = readFileSync(require.resolve(PROFILE_PATH));
  const transform = lcms.cmsCreateTransform(
    lcms.cmsOpenProfileFromMem(profileBytes, profileBytes.length),
    TYPE_CMYK_8,
    lcms.cmsCreate_sRGBProfile(),
    TYPE_RGB_8,
    INTENT_RELATIVE_COLORIMETRIC,
    0,
  );
  return (rgb) => {
    const [r, g, b] = lcms.cmsDoTransform(transform, convertRgbToCmykBytes(rgb), 1);
    return { r, g, b };
  };
}

function convertRgbToCmykBytes({ r, g, b }: Rgb): Uint8Array {
  const black = BLACK_GENERATION_RATIO * (1 - Math.max(r, g, b) / 255);
  const inks = [r, g, b].map((channel) => 1 - channel / 255 / (1 - black));
  return Uint8Array.from([...inks, black], (ink) => Math.round(255 * ink));
}
