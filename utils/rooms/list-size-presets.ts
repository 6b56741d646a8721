import { OPENING_PRESETS, type SizePreset } from '@/constants/rooms';
import type { SurfaceKind, SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';

const MAX_WALL_PRESET_COUNT = 4;

/** Common sizes for an opening. For a wall, the room's own, since opposite walls usually match. */
export function listSizePresets(
  kind: SurfaceKind,
  walls: readonly SurfaceSize[],
  unitSystem: UnitSystem,
): readonly SizePreset[] {
  if (kind !== 'wall') return OPENING_PRESETS[unitSystem][kind];
  return walls
    .map((wall, index) => ({ ...wall, label: `Same as wall ${index + 1}` }))
    .filter((preset, index) => walls.findIndex((wall) => isSameSize(wall, preset)) === index)
    .slice(-MAX_WALL_PRESET_COUNT);
}

function isSameSize(first: SurfaceSize, second: SurfaceSize): boolean {
  return first.widthM === second.widthM && first.heightM === second.heightM;
}
