import type { Lab } from '@/types/color.types';
import type { ShadeScheme } from '@/types/mood.types';

/** In the order of `PALETTE_ROLES`. */
export function listSchemeLabs({ main, neutral, trim, accents }: ShadeScheme): Lab[] {
  return [main, neutral, trim, ...accents].map(({ lab }) => lab);
}
