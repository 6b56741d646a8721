import type { CatalogColor } from '@/types/catalog.types';
import type { Room } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import { estimatePaint } from '@/utils/rooms/estimate-paint';
import { formatArea } from '@/utils/rooms/format-area';
import { formatPaintQuantity } from '@/utils/rooms/format-paint-quantity';

/** The line under a room's name, e.g. "15.7 m² · 3.25 L of Upward". */
export function describeRoom(
  room: Room,
  paint: CatalogColor | null,
  unitSystem: UnitSystem,
): string {
  if (room.walls.length === 0) return paint ? `${paint.name} · No walls yet` : 'No walls yet';
  const estimate = estimatePaint(room);
  const quantity = formatPaintQuantity(estimate, unitSystem);
  return `${formatArea(estimate.netAreaM2, unitSystem)} · ${quantity} of ${paint?.name ?? 'paint'}`;
}
