import sharp from 'sharp';
import { encodeAlphaPng } from '@/utils/image/encode-alpha-png';
import { createRandom } from '@/utils/math/create-random';

it.each([
  [1, 1],
  [127, 16],
  [301, 203],
])('encodes a %i×%i mask that sharp decodes to the same alpha', async (width, height) => {
  const getRandom = createRandom(width);
  const expected = Uint8ClampedArray.from({ length: width * height }, () => 255 * getRandom());

  const png = Buffer.from(await encodeAlphaPng(expected, { width, height }), 'base64');

  const actual = await sharp(png).extractChannel('alpha').raw().toBuffer();
  expect(Buffer.compare(actual, Buffer.from(expected))).toBe(0);
});
