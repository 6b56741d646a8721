import { SURFACE_KINDS } from '@/constants/rooms';
import type { RoomGeometry } from '@/types/room.types';
import { listSurfaces } from '@/utils/rooms/list-surfaces';
import { formatCount } from '@/utils/text/format-count';

/** Returns "4 walls, 1 door, 2 windows", or an empty string for an empty room. */
export function describeSurfaceCounts(geometry: RoomGeometry): string {
  const surfaces = listSurfaces(geometry);
  return SURFACE_KINDS.flatMap((kind) => {
    const count = surfaces.filter((surface) => surface.kind === kind).length;
    return count === 0 ? [] : [formatCount(count, kind)];
  }).join(', ');
}
