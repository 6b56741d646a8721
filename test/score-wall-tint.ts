import type { RoomPhoto } from '@/test/create-room-photo';
import { SURFACE } from '@/test/create-room-photo';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';
import { createPaintLayers } from '@/utils/wall-preview/create-paint-layers';
import { segmentWall } from '@/utils/wall-preview/segment-wall';

/** Taps each of the room's two walls once, and compares the paint layer with the true walls. */
export async function scoreWallTint({ image, surfaces, wallPoints }: RoomPhoto) {
  const analysis = await analyzePhoto(image);
  const walls = await Promise.all(wallPoints.map((point) => segmentWall(analysis, point)));
  const { paint } = await createPaintLayers(
    analysis,
    walls.filter((wall) => wall !== null),
  );

  let [wallCount, intersectionCount, spillCount] = [0, 0, 0];
  surfaces.forEach((surface, index) => {
    const isWall = surface === SURFACE.backWall || surface === SURFACE.sideWall;
    if (isWall) wallCount++;
    if (paint[index] < 128) return;
    if (isWall) intersectionCount++;
    else spillCount++;
  });
  return {
    intersectionOverUnion: intersectionCount / (wallCount + spillCount),
    /** The share of all other surfaces that was painted. */
    spillFraction: spillCount / (surfaces.length - wallCount),
  };
}
