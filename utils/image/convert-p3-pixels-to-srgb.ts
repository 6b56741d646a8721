import { encodeSrgbChannel, LINEAR_BY_SRGB_BYTE } from '@/utils/color/convert-srgb';

const STEPS_PER_UNIT = 4096;
/** Display P3 spans about −0.23 to 1.23 in linear sRGB, so the table covers −0.25 to 1.25. */
const ZERO_INDEX = STEPS_PER_UNIT / 4;

let encodingTable: Uint8Array | undefined;

/** Converts RGBA bytes in place. Both spaces share a white and a transfer function. */
export function convertP3PixelsToSrgb(data: Uint8Array): void {
  const table = (encodingTable ??= Uint8Array.from({ length: STEPS_PER_UNIT * 1.5 }, (_, index) =>
    encodeSrgbChannel((index + 0.5 - ZERO_INDEX) / STEPS_PER_UNIT),
  ));
  for (let offset = 0; offset < data.length; offset += 4) {
    const r = LINEAR_BY_SRGB_BYTE[data[offset]] * STEPS_PER_UNIT;
    const g = LINEAR_BY_SRGB_BYTE[data[offset + 1]] * STEPS_PER_UNIT;
    const b = LINEAR_BY_SRGB_BYTE[data[offset + 2]] * STEPS_PER_UNIT;
    data[offset] = table[(ZERO_INDEX + 1.22494 * r - 0.22494 * g) | 0];
    data[offset + 1] = table[(ZERO_INDEX - 0.04206 * r + 1.04206 * g) | 0];
    data[offset + 2] = table[(ZERO_INDEX - 0.01964 * r - 0.07864 * g + 1.09828 * b) | 0];
  }
}
