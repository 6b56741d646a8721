import { MAX_PALETTE_COLOR_COUNT, PALETTE_LIMIT_MESSAGE } from '@/constants/palettes';
import { updatePalette } from '@/hooks/palettes/palette-writes';
import { useAddColors } from '@/hooks/palettes/useAddColors';
import { pickColor } from '@/hooks/pick-color';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { useServices } from '@/hooks/useServices';
import { paletteStore } from '@/store/palette-store';
import type { Palette } from '@/types/palette.types';
import { insertColorId } from '@/utils/palettes/insert-color-id';

export interface PaletteEditor {
  readonly addColor: () => Promise<void>;
  /** Resolves to false if the new order was not saved. */
  readonly moveColor: (colorId: string, index: number) => Promise<boolean>;
  readonly removeColor: (colorId: string) => void;
  readonly moveToProject: (projectId: string | undefined) => void;
  /** Asks first, and leaves the screen afterwards. */
  readonly deletePalette: () => Promise<void>;
}

/** The actions of the palette screen. Each reports its own failure. */
export function usePaletteEditor(palette: Palette, onBeforeDelete: () => void): PaletteEditor {
  const navigateBack = useNavigateBack();
  const { clock, dialogs } = useServices();
  const { runAction } = useAction();
  const addColors = useAddColors();

  const updateColorIds = (update: (colorIds: readonly string[]) => string[]): Promise<void> =>
    updatePalette(clock, palette.id, ({ colorIds }) => ({ colorIds: update(colorIds) }));

  const addColor = async (): Promise<void> => {
    if (palette.colorIds.length >= MAX_PALETTE_COLOR_COUNT) {
      showToast('error', PALETTE_LIMIT_MESSAGE);
      return;
    }
    const color = await pickColor();
    if (color) await addColors(palette, [color.id]);
  };

  const moveColor = (colorId: string, index: number): Promise<boolean> =>
    runAction(() => updateColorIds((colorIds) => insertColorId(colorIds, colorId, index)));

  const removeColor = (colorId: string): Promise<boolean> =>
    runAction(() => updateColorIds((colorIds) => colorIds.filter((id) => id !== colorId)), {
      successMessage: 'Color removed',
      successAction: {
        label: 'Undo',
        onPress: () => moveColor(colorId, palette.colorIds.indexOf(colorId)),
      },
    });

  const moveToProject = (projectId: string | undefined): Promise<boolean> =>
    runAction(() => updatePalette(clock, palette.id, () => ({ projectId })));

  const deletePalette = async (): Promise<void> => {
    const choice = await dialogs.askChoice({
      title: `Delete “${palette.name}”?`,
      message: 'This can’t be undone. You can still find its paints by searching.',
      choices: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (!choice) return;
    onBeforeDelete();
    const isDeleted = await runAction(() => paletteStore.deleteRecords([palette.id]), {
      successMessage: 'Palette deleted',
      failureMessage: 'We couldn’t delete this palette. Try again.',
    });
    if (isDeleted) navigateBack();
  };

  return { addColor, moveColor, removeColor, moveToProject, deletePalette };
}
