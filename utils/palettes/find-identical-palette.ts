import type { Palette } from '@/types/palette.types';
import { normalizeName } from '@/utils/palettes/normalize-name';

/** Keeps the cost of a save independent of the number of palettes. */
const MAX_COMPARED_COUNT = 200;

/** A recent palette with this `name` and exactly these `colorIds`. `palettes` is newest first. */
export function findIdenticalPalette(
  palettes: readonly Palette[],
  { name, colorIds }: Pick<Palette, 'name' | 'colorIds'>,
): Palette | undefined {
  return palettes
    .slice(0, MAX_COMPARED_COUNT)
    .find(
      (palette) =>
        palette.colorIds[0] === colorIds[0] &&
        palette.colorIds.join() === colorIds.join() &&
        normalizeName(palette.name) === normalizeName(name),
    );
}
