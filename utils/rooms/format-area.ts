import { SQUARE_METERS_PER_SQUARE_FOOT } from '@/constants/units';
import type { UnitSystem } from '@/types/settings.types';

/** Returns "15.7 m²", or "169 sq ft" in imperial units. */
export function formatArea(areaM2: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${areaM2.toLocaleString('en-US', { maximumFractionDigits: 1 })} m²`
    : `${Math.round(areaM2 / SQUARE_METERS_PER_SQUARE_FOOT).toLocaleString('en-US')} sq ft`;
}
