import type { UnitSystem } from '@/types/settings.types';
import { readLength } from '@/utils/rooms/read-length';

/** Returns the length in meters, or null. `readLength` also reports why a text was rejected. */
export function parseLength(text: string, unitSystem: UnitSystem): number | null {
  const reading = readLength(text, unitSystem);
  return reading.status === 'valid' ? reading.lengthM : null;
}
