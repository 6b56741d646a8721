import { MAX_WALL_COUNT } from '@/constants/wall-preview';
import type { Painting, PhotoAnalysis, PhotoPoint, WallRegion } from '@/types/wall-preview.types';
import { encodeAlphaPng } from '@/utils/image/encode-alpha-png';
import { createPaintLayers } from '@/utils/wall-preview/create-paint-layers';
import { findNextWallPoint } from '@/utils/wall-preview/find-next-wall-point';
import { isPointPainted } from '@/utils/wall-preview/is-point-painted';
import { segmentWall } from '@/utils/wall-preview/segment-wall';

export type AddWallRefusal = 'already-painted' | 'no-surface' | 'none-found' | 'limit-reached';

type AddWallResult =
  { readonly status: 'added'; readonly painting: Painting } | { readonly status: AddWallRefusal };

/** Adds the wall under `tappedPoint` to `walls`, or the likeliest next wall if no point is given. */
export async function addWall(
  analysis: PhotoAnalysis,
  walls: readonly WallRegion[],
  tappedPoint?: PhotoPoint,
): Promise<AddWallResult> {
  if (walls.length >= MAX_WALL_COUNT) return { status: 'limit-reached' };
  const point = tappedPoint ?? findNextWallPoint(analysis, walls);
  if (!point) return { status: 'none-found' };
  if (isPointPainted(analysis.image, walls, point)) return { status: 'already-painted' };
  const wall = await segmentWall(analysis, point);
  if (!wall) return { status: 'no-surface' };
  return { status: 'added', painting: await renderPainting(analysis, [...walls, wall]) };
}

async function renderPainting(
  analysis: PhotoAnalysis,
  walls: readonly WallRegion[],
): Promise<Painting> {
  const layers = await createPaintLayers(analysis, walls);
  const encodeLayer = async (alpha: Uint8ClampedArray): Promise<string> =>
    `data:image/png;base64,${await encodeAlphaPng(alpha, analysis.image)}`;
  const layerUris = {
    paint: await encodeLayer(layers.paint),
    light: await encodeLayer(layers.light),
    shade: await encodeLayer(layers.shade),
    gloss: await encodeLayer(layers.gloss),
  };
  return { walls, layerUris };
}
