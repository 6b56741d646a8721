import { INCHES_PER_FOOT, METERS_PER_INCH } from '@/constants/units';
import type { SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import { roundToDecimals } from '@/utils/rooms/round-to-decimals';

const MILLIMETER_DECIMAL_COUNT = 3;
const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const EIGHTHS_PER_INCH = EIGHTH_GLYPHS.length;

/** Returns "2.5 m" to the nearest millimeter, or "12′ 6½″" to the nearest eighth of an inch. */
export function formatLength(lengthM: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${roundToDecimals(lengthM, MILLIMETER_DECIMAL_COUNT)} m`;
  const totalEighths = Math.round((lengthM / METERS_PER_INCH) * EIGHTHS_PER_INCH);
  const totalInches = Math.floor(totalEighths / EIGHTHS_PER_INCH);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  const fraction = EIGHTH_GLYPHS[totalEighths % EIGHTHS_PER_INCH];
  if (inches === 0 && fraction === '') return `${feet}′`;
  // Plans write 16′ 0½″, since 16′ ½″ is easily misread as 16½.
  return feet === 0 ? `${inches || ''}${fraction}″` : `${feet}′ ${inches}${fraction}″`;
}

/** Returns "4 × 2.5 m" or "12′ 6″ × 8′". */
export function formatSize({ widthM, heightM }: SurfaceSize, unitSystem: UnitSystem): string {
  const width = formatLength(widthM, unitSystem).replace(' m', '');
  return `${width} × ${formatLength(heightM, unitSystem)}`;
}
