import { createColorId } from '@/scripts/catalog/create-color-id';
import type { Paint } from '@/scripts/catalog/paint.types';
import { ADDED_PAINTS } from '@/scripts/catalog/tables/added-paints';
import { OFF_WHITE_CODES } from '@/scripts/catalog/tables/off-white-codes';
import { HEX_OVERRIDES, NAME_OVERRIDES } from '@/scripts/catalog/tables/overrides';

/** Applies the overrides and additions in `tables/`. Throws for a row that does not fit the source. */
export function applySupplement(sourcePaints: readonly Paint[]): Paint[] {
  const paintById = new Map(sourcePaints.map((paint) => [paint.id, paint]));

  function getPaint(id: string): Paint {
    const paint = paintById.get(id);
    if (!paint) throw new Error(`A supplement table refers to unknown color id "${id}"`);
    return paint;
  }

  function overridePaint(id: string, fields: Partial<Paint>): void {
    paintById.set(id, { ...getPaint(id), ...fields });
  }

  function addPaint(fields: Omit<Paint, 'id' | 'hasFullName'>): void {
    const id = createColorId(fields.brand, fields.code);
    if (paintById.has(id)) throw new Error(`A supplement table duplicates color id "${id}"`);
    paintById.set(id, { ...fields, id, hasFullName: true });
  }

  for (const { brand, rows } of NAME_OVERRIDES) {
    for (const [key, name] of rows)
      overridePaint(createColorId(brand, key), { name, hasFullName: true });
  }
  for (const { brand, rows } of HEX_OVERRIDES) {
    for (const [code, hex] of rows) overridePaint(createColorId(brand, code), { hex });
  }
  for (const { brand, rows } of ADDED_PAINTS) {
    for (const [code, name, hex] of rows) addPaint({ brand, code, name, hex });
  }
  for (const [code, name, equivalentCode] of OFF_WHITE_CODES) {
    const { brand, hex } = getPaint(createColorId('Benjamin Moore', equivalentCode));
    addPaint({ brand, code, name, hex });
  }
  return [...paintById.values()];
}
