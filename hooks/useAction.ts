import { useRef, useState } from 'react';
import { showToast, type ToastAction } from '@/hooks/show-toast';
import { useServices } from '@/hooks/useServices';

const SAVE_FAILURE_MESSAGE = 'That didn’t save. Free up some space and try again.';

interface ActionFeedback {
  readonly successMessage?: string;
  /** A button on the success toast, such as Undo. */
  readonly successAction?: ToastAction;
  /** Defaults to the message for a failed save. */
  readonly failureMessage?: string;
}

interface ActionRunner {
  readonly isRunning: boolean;
  /** Resolves to true if `action` succeeded. A call during another, as on a double tap, is dropped. */
  readonly runAction: (
    action: () => Promise<unknown>,
    feedback?: ActionFeedback,
  ) => Promise<boolean>;
}

/** Runs a save or another user action that can reject, and tells the user how it ended. */
export function useAction(): ActionRunner {
  const { haptics } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const isLockedRef = useRef(false);

  const runAction: ActionRunner['runAction'] = async (action, feedback = {}) => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setIsRunning(true);
    const hasSucceeded = await tryAction(action);
    isLockedRef.current = false;
    setIsRunning(false);

    if (!hasSucceeded) {
      haptics.playFeedback('warning');
      showToast('error', feedback.failureMessage ?? SAVE_FAILURE_MESSAGE);
    } else if (feedback.successMessage) {
      haptics.playFeedback('success');
      showToast('success', feedback.successMessage, feedback.successAction);
    }
    return hasSucceeded;
  };

  return { isRunning, runAction };
}

async function tryAction(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    console.warn('User action failed', error);
    return false;
  }
}
