/**
 * `key` is the printed code, or the source label of a paint without one. Users' palettes store
 * these ids, so this mapping must never change.
 */
export function createColorId(brand: string, key: string): string {
  return `${brand} ${key}`.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}
