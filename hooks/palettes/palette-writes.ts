import { v4 as createUuid } from 'uuid';
import { paletteStore } from '@/store/palette-store';
import { tasteStore } from '@/store/taste-store';
import type { Clock } from '@/types/device.types';
import type { Palette } from '@/types/palette.types';
import { appendLikedColors } from '@/utils/palettes/append-liked-colors';

type PaletteFields = Omit<Palette, 'id' | 'createdAt' | 'updatedAt'>;

export async function createPalette(clock: Clock, fields: PaletteFields): Promise<Palette> {
  const createdAt = clock.getNow().toISOString();
  const colorIds = [...new Set(fields.colorIds)];
  const palette = { ...fields, id: createUuid(), colorIds, createdAt, updatedAt: createdAt };
  await paletteStore.saveRecord(palette);
  await likeColors(colorIds);
  return palette;
}

/** `getChanges` receives the palette as it is after every earlier write. */
export function updatePalette(
  clock: Clock,
  paletteId: string,
  getChanges: (palette: Palette) => Partial<PaletteFields>,
): Promise<void> {
  return paletteStore.updateRecord(paletteId, (palette) => ({
    ...palette,
    ...getChanges(palette),
    updatedAt: clock.getNow().toISOString(),
  }));
}

export async function appendColors(
  clock: Clock,
  paletteId: string,
  colorIds: readonly string[],
): Promise<void> {
  await updatePalette(clock, paletteId, (palette) => ({
    colorIds: [...new Set([...palette.colorIds, ...colorIds])],
  }));
  await likeColors(colorIds);
}

/** Never rejects: the palette is stored by now, so the save must not be reported as failed. */
function likeColors(colorIds: readonly string[]): Promise<void> {
  return tasteStore
    .updateValue((taste) => appendLikedColors(taste, colorIds))
    .catch((error) => console.warn('Taste profile update failed', error));
}
