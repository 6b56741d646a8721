import { averagePixelBlocks } from '@/utils/camera/average-pixel-blocks';

it('averages black and white in linear light, to 188 and not 128', () => {
  const data = Uint8Array.from([0, 255, 255, 0].flatMap((value) => [value, value, value, 255]));

  const actual = averagePixelBlocks({ width: 2, height: 2, data }, 1);

  expect([...actual]).toEqual([188, 188, 188]);
});
