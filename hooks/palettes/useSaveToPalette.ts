import { openPaletteScreen } from '@/hooks/palettes/open-palette-screen';
import { createPalette } from '@/hooks/palettes/palette-writes';
import { useAddColors } from '@/hooks/palettes/useAddColors';
import { showToast, type ToastAction } from '@/hooks/show-toast';
import { useServices } from '@/hooks/useServices';
import { paletteStore } from '@/store/palette-store';
import type { Palette, PaletteSource } from '@/types/palette.types';
import { findIdenticalPalette } from '@/utils/palettes/find-identical-palette';

export interface SaveToPaletteOptions {
  readonly colorIds: readonly string[];
  readonly source?: PaletteSource;
  /** For a caller that opens the palette itself. Without it, the toast offers to. */
  readonly onSaved?: (paletteId: string) => void;
}

interface SaveToPalette {
  /** Rejects if the save fails. It creates no exact copy of an existing palette. */
  readonly saveToNewPalette: (name: string) => Promise<void>;
  /** Reports a failure itself, and then resolves to false. */
  readonly saveToExistingPalette: (palette: Palette) => Promise<boolean>;
}

export function useSaveToPalette({
  colorIds,
  source = 'manual',
  onSaved,
}: SaveToPaletteOptions): SaveToPalette {
  const { clock, haptics } = useServices();
  const addColors = useAddColors();

  const createViewAction = ({ id }: Palette): ToastAction | undefined =>
    onSaved ? undefined : { label: 'View', onPress: () => openPaletteScreen(id) };

  const saveToExistingPalette = async (palette: Palette): Promise<boolean> => {
    const isSaved = await addColors(palette, colorIds, createViewAction(palette));
    if (isSaved) onSaved?.(palette.id);
    return isSaved;
  };

  const saveToNewPalette = async (name: string): Promise<void> => {
    const identicalPalette = findIdenticalPalette(paletteStore.listRecords(), { name, colorIds });
    if (identicalPalette) {
      await saveToExistingPalette(identicalPalette);
      return;
    }
    const palette = await createPalette(clock, { name, colorIds, source });
    haptics.playFeedback('success');
    showToast('success', `Saved to ${name}`, createViewAction(palette));
    onSaved?.(palette.id);
  };

  return { saveToNewPalette, saveToExistingPalette };
}
