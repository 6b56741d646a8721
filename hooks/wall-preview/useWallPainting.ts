import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Painting, PhotoAnalysis, PhotoPoint } from '@/types/wall-preview.types';
import { addWall, type AddWallRefusal } from '@/utils/wall-preview/add-wall';

const PAINT_FAILURE_MESSAGE = 'That wall couldn’t be painted. Try another spot.';

interface PaintingState {
  /** The photo that `history` belongs to. */
  readonly analysis: PhotoAnalysis | null;
  readonly history: readonly Painting[];
  readonly refusal: AddWallRefusal | null;
  readonly isOriginalShown: boolean;
}

const INITIAL_STATE: PaintingState = {
  analysis: null,
  history: [],
  refusal: null,
  isOriginalShown: false,
};

export interface WallPainting extends Pick<PaintingState, 'refusal' | 'isOriginalShown'> {
  readonly painting: Painting | null;
  readonly isPainting: boolean;
  /** Without `point`, paints the likeliest unpainted wall. */
  readonly paintWall: (point?: PhotoPoint) => void;
  readonly undoWall: () => void;
  readonly toggleOriginal: () => void;
}

export function useWallPainting(analysis: PhotoAnalysis | null): WallPainting {
  const { haptics } = useServices();
  const { isRunning, runAction } = useAction();
  const [storedState, setState] = useState(INITIAL_STATE);
  const state = storedState.analysis === analysis ? storedState : INITIAL_STATE;
  const { history, refusal, isOriginalShown } = state;
  const painting = history.at(-1) ?? null;

  const applyTap = async (point?: PhotoPoint): Promise<void> => {
    if (!analysis) return;
    haptics.playFeedback('tap');
    const result = await addWall(analysis, painting?.walls ?? [], point);
    setState(
      result.status === 'added'
        ? { ...INITIAL_STATE, analysis, history: [...history, result.painting] }
        : { ...INITIAL_STATE, analysis, history, refusal: result.status },
    );
  };

  return {
    painting,
    refusal,
    isOriginalShown,
    isPainting: isRunning,
    paintWall: (point) =>
      runAction(() => applyTap(point), { failureMessage: PAINT_FAILURE_MESSAGE }),
    undoWall: () => setState({ ...INITIAL_STATE, analysis, history: history.slice(0, -1) }),
    toggleOriginal: () => setState({ ...state, refusal: null, isOriginalShown: !isOriginalShown }),
  };
}
