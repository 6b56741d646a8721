import { SURFACE_KINDS, SURFACE_LABELS } from '@/constants/rooms';
import type { ListedSurface, RoomGeometry } from '@/types/room.types';

/** Lists walls, doors, windows and other openings in that order, numbered within their kind. */
export function listSurfaces({ walls, openings }: RoomGeometry): ListedSurface[] {
  const surfaces = [
    ...walls.map((wall, index) => ({ ...wall, kind: 'wall' as const, index })),
    ...openings.map((opening, index) => ({ ...opening, index })),
  ];
  return SURFACE_KINDS.flatMap((kind) =>
    surfaces
      .filter((surface) => surface.kind === kind)
      .map((surface, kindIndex, { length }) => {
        const suffix = kind === 'wall' || length > 1 ? ` ${kindIndex + 1}` : '';
        return { ...surface, label: SURFACE_LABELS[kind] + suffix };
      }),
  );
}
