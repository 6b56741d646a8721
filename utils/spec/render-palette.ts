import { MISSING_PAINT_NAME } from '@/constants/palettes';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Palette } from '@/types/palette.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { splitIntoChunks } from '@/utils/records/split-into-chunks';
import { createMarkup, type Markup } from '@/utils/spec/markup';
import { renderSection } from '@/utils/spec/render-section';
import { renderSwatch } from '@/utils/spec/render-swatch';

/** Must agree with the width of `.paint` in the style sheet. */
const PAINTS_PER_ROW = 5;
const ROWS_PER_PAGE = 3;

export function renderPalette(catalog: Catalog, palette: Palette, index: number): Markup {
  const paints = palette.colorIds.map((colorId) => renderPaint(catalog, colorId));
  return renderSection({
    title: palette.name,
    label: `Palette ${index + 1}`,
    rows: splitIntoChunks(paints, PAINTS_PER_ROW).map(
      (rowPaints) => createMarkup`<div class="paints">${rowPaints}</div>`,
    ),
    rowsPerPage: ROWS_PER_PAGE,
    isOnFirstPage: index === 0,
  });
}

function renderPaint(catalog: Catalog, colorId: string): Markup {
  const paint = findColorById(catalog, colorId);
  const details = paint
    ? renderDetails(paint)
    : createMarkup`<h3>${MISSING_PAINT_NAME}</h3><p>${colorId}</p>`;
  return createMarkup`<div class="paint">${renderSwatch(paint)}${details}</div>`;
}

function renderDetails({ name, brand, code, lrv, refs }: CatalogColor): Markup {
  const identity =
    name === `${brand} ${code}`
      ? createMarkup`<h3>${code}</h3><p>${brand}</p>`
      : createMarkup`<h3>${name}</h3><p>${brand}<br><strong>${code}</strong></p>`;
  return createMarkup`${identity}<dl>
<div><dt>LRV est.</dt><dd>${lrv}</dd></div>
<div><dt>Pantone</dt><dd>${refs.pantone}</dd></div>
<div><dt>RAL</dt><dd>${refs.ral.replace('RAL ', '')}</dd></div>
<div><dt>NCS ≈</dt><dd>${refs.ncs.replace('NCS ', '')}</dd></div></dl>`;
}
