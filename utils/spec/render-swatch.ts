import type { CatalogColor } from '@/types/catalog.types';
import { createMarkup, type Markup } from '@/utils/spec/markup';

/** An SVG fill is content, so it prints even where the engine drops CSS backgrounds. */
export function renderSwatch(paint: CatalogColor | null): Markup {
  const shape = paint
    ? createMarkup`<rect width="100%" height="100%" fill="${paint.hex}"/>`
    : createMarkup`<rect width="100%" height="100%" fill="none"/><line y1="100%" x2="100%"/>`;
  return createMarkup`<svg class="swatch" aria-hidden="true">${shape}</svg>`;
}
