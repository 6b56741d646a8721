import fc from 'fast-check';
import { createGrayImage } from '@/test/create-gray-image';
import { createPhotoImage } from '@/test/create-photo-image';
import { createRoomPhoto, ROOM_STYLES } from '@/test/create-room-photo';
import { scoreWallTint } from '@/test/score-wall-tint';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';
import { isPointPainted } from '@/utils/wall-preview/is-point-painted';
import { segmentWall } from '@/utils/wall-preview/segment-wall';

jest.setTimeout(120_000);

/** Taps near the left edge of a 200×160 image. */
async function isReachedByTap(getGray: (x: number, y: number) => number, x: number, y: number) {
  const image = createGrayImage(200, 160, getGray);
  const wall = await segmentWall(await analyzePhoto(image), { x: 0.1, y: 0.5 });
  return isPointPainted(image, [wall!], { x: x / 200, y: y / 160 });
}

it.each(
  ROOM_STYLES.flatMap((style, index) => [100, 200].map((base) => [style, base + index] as const)),
)('reaches an intersection over union of 0.9 in a %s room with seed %i', async (style, seed) => {
  const actual = await scoreWallTint(createRoomPhoto(seed, style, 480, 360));

  expect(actual.intersectionOverUnion).toBeGreaterThanOrEqual(0.9);
  expect(actual.spillFraction).toBeLessThan(0.03);
});

it('follows a gradient that halves the brightness', async () => {
  expect(await isReachedByTap((x) => 220 - 0.55 * x, 195, 80)).toBe(true);
});

it('stops at trim that is 5% brighter than the wall', async () => {
  expect(await isReachedByTap((x) => (x < 120 ? 220 : 231), 126, 80)).toBe(false);
});

it('stops at the shadow line of a door of the same color', async () => {
  expect(await isReachedByTap((x) => (x === 120 || x === 121 ? 160 : 220), 160, 80)).toBe(false);
});

it('does not leak through a stretch where the outline fades', async () => {
  const getGray = (x: number, y: number) => (x < 120 ? 200 : 200 + (y - 80) / 2);

  expect(await isReachedByTap(getGray, 170, 80)).toBe(false);
});

it('paints over a nail hole', async () => {
  expect(await isReachedByTap((x, y) => (x === 100 && y === 80 ? 40 : 200), 100, 80)).toBe(true);
});

it('covers the last column and row of an image with odd sides', async () => {
  const analysis = await analyzePhoto(createGrayImage(41, 31, () => 200));

  const actual = await segmentWall(analysis, { x: 1, y: 1 });

  expect(actual!.pixelIndices).toHaveLength(1271);
});

it('rejects an image that is one pixel high', async () => {
  await expect(analyzePhoto(createGrayImage(9, 1, () => 0))).rejects.toThrow('got 9×1');
});

it('returns only indices inside the image, for any size and tap', async () => {
  const side = fc.integer({ min: 2, max: 48 });
  const fraction = fc.double({ min: -0.1, max: 1.1, noNaN: true });
  const property = fc.asyncProperty(side, side, fraction, fraction, async (width, height, x, y) => {
    const wall = await segmentWall(await analyzePhoto(createPhotoImage(width, width, height)), {
      x,
      y,
    });

    const indices = wall
      ? [...wall.pixelIndices, ...wall.edgePixels.map(({ index }) => index)]
      : [];
    expect(indices.filter((index) => !(index >= 0 && index < width * height))).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
