import { createGrayImage } from '@/test/create-gray-image';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';
import { createPaintLayers } from '@/utils/wall-preview/create-paint-layers';
import { segmentWall } from '@/utils/wall-preview/segment-wall';

/** Composites a flat paint of gray 100 as the screen does, and returns the middle row. */
async function paintRow(getGray: (x: number) => number, tapXs = [0.2]) {
  const analysis = await analyzePhoto(createGrayImage(200, 40, getGray));
  const walls = await Promise.all(
    tapXs.map(async (x) => (await segmentWall(analysis, { x, y: 0.5 }))!),
  );
  const { paint, light, shade } = await createPaintLayers(analysis, walls);
  const blendGray = (below: number, above: number, alpha: number) =>
    below + ((above - below) * alpha) / 255;
  return Array.from({ length: 200 }, (_, x) => {
    const index = 20 * 200 + x;
    const painted = blendGray(analysis.luma[index], 100, paint[index]);
    return Math.round(blendGray(blendGray(painted, 160, light[index]), 0, shade[index]));
  });
}

it.each([40, 230])('shows the exact paint on an evenly lit wall of gray %i', async (gray) => {
  expect(new Set(await paintRow(() => gray))).toEqual(new Set([100]));
});

it('keeps shading of ±25% around the median', async () => {
  const actual = await paintRow((x) => 150 + x / 2);

  expect([actual[0], actual[100], actual[199]]).toEqual([75, 100, 125]);
});

it('leaves an object beside the wall unchanged', async () => {
  const actual = await paintRow((x) => (x < 120 ? 220 : 20));

  expect(new Set(actual.slice(120))).toEqual(new Set([20]));
});

it('leaves no halo of a white wall in a pixel that is half dark object', async () => {
  const actual = await paintRow((x) => 120 - 100 * Math.sign(x - 120));

  expect(actual.slice(119, 122)).toEqual([100, 60, 20]);
});

it('keeps a shaded wall darker than its neighbor, with no seam at the corner', async () => {
  const actual = await paintRow((x) => 180 - 20 * Math.sign(x - 120), [0.9, 0.2]);

  expect(actual.slice(119, 122)).toEqual([100, 90, 80]);
});

it('gives a dark accent wall the same color as a white wall', async () => {
  const actual = await paintRow((x) => (x < 120 ? 220 : 60), [0.2, 0.9]);

  expect(new Set(actual)).toEqual(new Set([100]));
});

it('puts the gloss highlight on the bright side of the wall', async () => {
  const analysis = await analyzePhoto(createGrayImage(200, 40, (x) => 150 + x / 2));
  const wall = await segmentWall(analysis, { x: 0.5, y: 0.5 });

  const { gloss } = await createPaintLayers(analysis, [wall!]);

  expect(gloss[20 * 200 + 20]).toBe(0);
  expect(gloss[20 * 200 + 180]).toBeGreaterThan(240);
});
