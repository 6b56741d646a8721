import type { Lab } from '@/types/color.types';
import { convertLabToLch } from '@/utils/color/convert-lch';

const MIN_VIVID_CHROMA = 40;

/**
 * True when a reading of `lab` is markedly less accurate than usual: a vivid color clips in an sRGB
 * frame, and depends more on the lamp's spectrum and on the sensor.
 */
export function isVividColor(lab: Lab): boolean {
  return convertLabToLch(lab).C >= MIN_VIVID_CHROMA;
}
