import { createColorId } from '@/scripts/catalog/create-color-id';
import type { Paint } from '@/scripts/catalog/paint.types';
import { ADDED_PAINTS } from '@/scripts/catalog/tables/added-paints';
import { HEX_OVERRIDES, NAME_OVERRIDES } from '@/scripts/catalog/tables/overrides';

/** Applies the overrides and additions in `tables/`. Throws for a row that does not fit the source. */
export function applySupplement(sourcePaints: readonly Paint[]): Paint[] {
  const paintById = new Map(sourcePaints.map((paint) => [paint.id, paint]));

  function overridePaint(id: string, fields: Partial<Paint>): void {
    const paint = paintById.get(id);
    if (!paint) throw new Error(`Override refers to unknown color id "${id}"`);
    paintById.set(id, { ...paint, ...fields });
  }

  for (const { brand, rows } of NAME_OVERRIDES) {
    for (const [key, name] of rows)
      overridePaint(createColorId(brand, key), { name, hasFullName: true });
  }
  for (const { brand, rows } of HEX_OVERRIDES) {
    for (const [code, hex] of rows) overridePaint(createColorId(brand, code), { hex });
  }
  for (const { brand, rows } of ADDED_PAINTS) {
    for (const [code, name, hex] of rows) {
      const id = createColorId(brand, code);
      if (paintById.has(id)) throw new Error(`Added paint duplicates color id "${id}"`);
      paintById.set(id, { id, brand, code, name, hasFullName: true, hex });
    }
  }
  return [...paintById.values()];
}
