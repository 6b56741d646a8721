import { MISSING_PAINT_NAME } from '@/constants/palettes';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Room } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import type { Spec } from '@/types/spec.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';
import { COVERAGE_UNITS, formatCoverage } from '@/utils/rooms/coverage';
import { estimatePaint } from '@/utils/rooms/estimate-paint';
import { formatArea } from '@/utils/rooms/format-area';
import { formatPaintQuantity } from '@/utils/rooms/format-paint-quantity';
import { formatSheen } from '@/utils/rooms/format-sheen';
import { createMarkup, type Markup } from '@/utils/spec/markup';
import { renderSection } from '@/utils/spec/render-section';
import { renderSwatch } from '@/utils/spec/render-swatch';
import { formatCount } from '@/utils/text/format-count';
import { mapInTimeSlices } from '@/utils/time/map-in-time-slices';

const ROWS_PER_PAGE = 14;

const PREAMBLE = createMarkup`<p class="note">Quantities are estimates for the walls, less doors and
windows, and are rounded up. Confirm measurements on site.</p>
<div class="room label"><div>Room</div><div>Paint</div><div>Sheen</div><div>Coats</div><div>Quantity</div></div>`;

export async function renderSchedule(
  catalog: Catalog,
  { palettes, rooms, unitSystem }: Spec,
): Promise<Markup> {
  return renderSection({
    title: 'Schedule by room',
    label: formatCount(rooms.length, 'room'),
    preamble: PREAMBLE,
    rows: await mapInTimeSlices(rooms, (room) => renderRoom(catalog, room, unitSystem)),
    rowsPerPage: ROWS_PER_PAGE,
    isOnFirstPage: palettes.length === 0,
  });
}

/** Every value carries its unit, so a row reads on a later page without the column headings. */
function renderRoom(catalog: Catalog, room: Room, unitSystem: UnitSystem): Markup {
  const paint = room.colorId ? findColorById(catalog, room.colorId) : null;
  const estimate = room.walls.length > 0 ? estimatePaint(room) : null;
  const area = estimate ? formatArea(estimate.netAreaM2, unitSystem) : 'Not measured';
  const coverage = `${formatCoverage(room.coverageM2PerL, unitSystem)} ${COVERAGE_UNITS[unitSystem].symbol}`;
  const quantity = estimate
    ? renderCell(formatPaintQuantity(estimate, unitSystem), `at ${coverage}`)
    : renderCell('—');
  return createMarkup`<div class="room">${renderCell(room.name, area)}
<div class="room-paint">${renderSwatch(paint)}${renderPaintCell(paint, room.colorId)}</div>
<div>${formatSheen(room.sheen)}</div><div>${formatCount(room.coats, 'coat')}</div>${quantity}</div>`;
}

function renderPaintCell(paint: CatalogColor | null, colorId: string | undefined): Markup {
  if (paint) return renderCell(paint.name, formatColorSubtitle(paint));
  return colorId ? renderCell(MISSING_PAINT_NAME, colorId) : renderCell('To be selected');
}

function renderCell(value: string, detail?: string): Markup {
  return createMarkup`<div><strong><bdi>${value}</bdi></strong><p>${detail}</p></div>`;
}
