import { convertHexToLab } from '@/utils/color/convert-hex';

/** Black and white have the same WCAG contrast, 4.58:1, on a color of this L*. */
const EQUAL_CONTRAST_LIGHTNESS = 49.39;

/** Returns black or white, whichever contrasts more with `backgroundHex`. */
export function chooseTextColor(backgroundHex: string): string {
  return convertHexToLab(backgroundHex).L > EQUAL_CONTRAST_LIGHTNESS ? '#000000' : '#FFFFFF';
}
