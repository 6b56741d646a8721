import { createGrayImage } from '@/test/create-gray-image';
import { createRandom } from '@/utils/math/create-random';
import { addWall } from '@/utils/wall-preview/add-wall';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';
import { describePainting } from '@/utils/wall-preview/describe-painting';

/** The left 40% is a mosaic of random 4 px tiles, and the rest is a wall. */
async function paintOnlyWall() {
  const getGray = (x: number, y: number) =>
    x >= 80 ? 200 : 140 * createRandom((x >> 2) + 100 * (y >> 2))();
  const analysis = await analyzePhoto(createGrayImage(200, 100, getGray));
  const { painting } = await addWall(analysis, []);
  return { analysis, walls: painting.walls };
}

it('finds and describes the wall without a tap', async () => {
  const { analysis, walls } = await paintOnlyWall();

  expect(describePainting(analysis.image, walls)).toBe(
    '1 area painted. The latest is on the right and fills 60% of the photo.',
  );
});

it.each([
  ['already-painted', { x: 0.7, y: 0.5 }],
  ['no-surface', { x: 0.2, y: 0.5 }],
  ['none-found', undefined],
])('returns %s for the point %j', async (status, point) => {
  const { analysis, walls } = await paintOnlyWall();

  expect((await addWall(analysis, walls, point)).status).toBe(status);
});

it('refuses a 41st wall', async () => {
  const { analysis, walls } = await paintOnlyWall();

  expect(await addWall(analysis, Array(40).fill(walls[0]))).toEqual({ status: 'limit-reached' });
});
