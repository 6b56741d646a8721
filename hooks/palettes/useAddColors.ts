import { appendColors } from '@/hooks/palettes/palette-writes';
import { showToast, type ToastAction } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Palette } from '@/types/palette.types';
import { planColorAddition } from '@/utils/palettes/plan-color-addition';

/** Resolves to true if the palette has all of `colorIds` afterwards. */
type AddColors = (
  palette: Palette,
  colorIds: readonly string[],
  successAction?: ToastAction,
) => Promise<boolean>;

/** Adds colors to an existing palette and tells the user how it ended. */
export function useAddColors(): AddColors {
  const { clock } = useServices();
  const { runAction } = useAction();

  return async (palette, colorIds, successAction) => {
    const { status, message } = planColorAddition(palette, colorIds);
    if (status === 'over-limit') {
      showToast('error', message);
      return false;
    }
    if (status === 'duplicate') {
      showToast('success', message, successAction);
      return true;
    }
    return runAction(() => appendColors(clock, palette.id, colorIds), {
      successMessage: message,
      successAction,
    });
  };
}
