import type { Palette } from '@/types/palette.types';
import { normalizeName } from '@/utils/palettes/normalize-name';

/** The palette that already has this `name` and exactly these `colorIds`, in order. */
export function findIdenticalPalette(
  palettes: readonly Palette[],
  { name, colorIds }: Pick<Palette, 'name' | 'colorIds'>,
): Palette | undefined {
  return palettes.find(
    (palette) =>
      palette.colorIds[0] === colorIds[0] &&
      palette.colorIds.join() === colorIds.join() &&
      normalizeName(palette.name) === normalizeName(name),
  );
}
