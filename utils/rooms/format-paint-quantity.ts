import { QUARTS_PER_GALLON } from '@/constants/units';
import type { PaintEstimate } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';

/** Returns "3.25 L", or "1 gal 2 qt" in imperial units. */
export function formatPaintQuantity(
  { litres, quarts }: Pick<PaintEstimate, 'litres' | 'quarts'>,
  unitSystem: UnitSystem,
): string {
  if (unitSystem === 'metric') return `${litres} L`;
  const gallons = Math.floor(quarts / QUARTS_PER_GALLON);
  const remainingQuarts = quarts % QUARTS_PER_GALLON;
  if (gallons === 0) return `${remainingQuarts} qt`;
  return remainingQuarts === 0 ? `${gallons} gal` : `${gallons} gal ${remainingQuarts} qt`;
}
