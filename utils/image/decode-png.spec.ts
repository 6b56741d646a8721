import sharp from 'sharp';
import { decodePng } from '@/utils/image/decode-png';

const IHDR_END_OFFSET = 33;

function createPixel(r: number, g: number, b: number) {
  return sharp({ create: { width: 1, height: 1, channels: 3, background: { r, g, b } } });
}

function decodePixel(png: Buffer) {
  return [...decodePng(png.toString('base64')).data];
}

// culori converts this pixel to (172.2, 107.0, 82.4).
it('converts the cICP-tagged Display P3 pixel (163, 110, 87) to sRGB (172, 107, 82)', async () => {
  const png = await createPixel(163, 110, 87).png().toBuffer();
  const cicpChunk = Buffer.from('0000000463494350' + '0c0d0001' + '6e03e3ef', 'hex');

  const actual = decodePixel(
    Buffer.concat([png.subarray(0, IHDR_END_OFFSET), cicpChunk, png.subarray(IHDR_END_OFFSET)]),
  );

  expect(actual).toEqual([172, 107, 82, 255]);
});

it.each(['p3', 'srgb'])(
  'recovers an sRGB pixel from the %s ICC profile within one rounding step',
  async (profile) => {
    const png = await createPixel(172, 107, 82).withIccProfile(profile).png().toBuffer();

    const errors = [172, 107, 82].map((expected, index) =>
      Math.abs(decodePixel(png)[index] - expected),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  },
);

it('decodes 16 bits per channel, which iOS writes for wide color', async () => {
  const png = await createPixel(172, 107, 82).toColourspace('rgb16').png().toBuffer();

  expect(decodePixel(png)).toEqual([172, 107, 82, 255]);
});
