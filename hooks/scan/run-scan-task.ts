import { useScanSessionStore, type ScanActivity } from '@/store/scan-session-store';

const { getState, setState } = useScanSessionStore;

/** Closes the open prompt and runs `run`. A call during another task, as on a double tap, is dropped. */
export async function runScanTask(
  activity: ScanActivity,
  run: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  if (getState().task) return;
  const controller = new AbortController();
  setState({ task: { activity, controller }, prompt: null });
  try {
    await run(controller.signal);
  } finally {
    // After an abort, `task` may already belong to a later call.
    if (!controller.signal.aborted) setState({ task: null });
  }
}
