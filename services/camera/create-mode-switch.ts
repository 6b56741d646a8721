import { waitForOperation } from '@/services/camera/wait-for-operation';
import type { FrameSet } from '@/types/camera.types';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

type FrameMode = keyof FrameSet;

/**
 * The least time for a change to reach the pictures. Fixed gains apply within a few frames;
 * automatic white balance and exposure converge more slowly. Estimates, to confirm on a phone.
 */
const SETTLE_DELAY_MS: Record<FrameMode, number> = { auto: 800, daylight: 250, torch: 600 };

interface ModeControls {
  setTorch(isOn: boolean): void;
  setWhiteBalance(isFixed: boolean): Promise<void>;
}

export interface ModeSwitch {
  setMode(mode: FrameMode, signal?: AbortSignal): Promise<void>;
  waitUntilSettled(): Promise<void>;
}

/** Switches the torch and the white balance together. The camera must start in `auto`. */
export function createModeSwitch(controls: ModeControls): ModeSwitch {
  // Null while a change is unconfirmed, so that the next call repeats one that failed.
  let currentMode: FrameMode | null = 'auto';
  let settleTimer = waitMilliseconds(SETTLE_DELAY_MS.auto);
  return {
    async setMode(mode, signal) {
      if (mode === currentMode) return;
      currentMode = null;
      controls.setTorch(mode === 'torch');
      await waitForOperation(controls.setWhiteBalance(mode !== 'auto'), signal);
      currentMode = mode;
      settleTimer = waitMilliseconds(SETTLE_DELAY_MS[mode]);
    },
    waitUntilSettled: () => settleTimer,
  };
}
