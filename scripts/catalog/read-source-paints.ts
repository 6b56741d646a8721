import { COLOR_BOOKS } from '@/scripts/catalog/color-books';
import { createBehrCorrection } from '@/scripts/catalog/create-behr-correction';
import type { Paint } from '@/scripts/catalog/paint.types';
import { readColorBook } from '@/scripts/catalog/read-color-book';
import type { Rgb } from '@/types/color.types';
import { convertHexToRgb, convertRgbToHex } from '@/utils/color/convert-hex';
import { decodeSrgbChannel, encodeSrgbChannel } from '@/utils/color/convert-srgb';

const ACCURATE_BEHR_CODE_PATTERN = /^(PPU|MQ|HDC|QE|UL|ICC|BLACK)/;

/**
 * Returns one paint per id, with each brand's systematic color error removed. The constants were
 * calibrated against the manufacturers' published values (docs/catalog.md).
 */
export async function readSourcePaints(): Promise<Paint[]> {
  const rows = COLOR_BOOKS.flatMap(readColorBook);
  // The last row of a repeated id is kept: where its hex differs, it is the accurate one.
  const paintById = new Map(rows.map((row) => [row.id, row]));
  const revisedIds = new Set(
    rows.filter(({ id, hex }) => paintById.get(id)?.hex !== hex).map(({ id }) => id),
  );
  const correctBehrRgb = await createBehrCorrection();

  function correctRgb({ id, brand, code, hex }: Paint): Rgb {
    const rgb = convertHexToRgb(hex);
    switch (brand) {
      case 'Behr':
        return ACCURATE_BEHR_CODE_PATTERN.test(code) || revisedIds.has(id)
          ? rgb
          : correctBehrRgb(rgb);
      case 'Benjamin Moore':
        return mapChannels(rgb, (channel) => Math.max(0, channel - 1));
      case 'Valspar':
        return mapChannels(rgb, (channel) =>
          encodeSrgbChannel(1.033 * decodeSrgbChannel(channel) - 0.034),
        );
      default:
        return rgb;
    }
  }

  return Array.from(paintById.values(), (paint) => ({
    ...paint,
    hex: convertRgbToHex(correctRgb(paint)),
  }));
}

function mapChannels({ r, g, b }: Rgb, mapChannel: (channel: number) => number): Rgb {
  return { r: mapChannel(r), g: mapChannel(g), b: mapChannel(b) };
}
