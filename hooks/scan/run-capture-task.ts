import { runScanTask } from '@/hooks/scan/run-scan-task';
import { showPrompt } from '@/hooks/scan/show-prompt';
import {
  suspendScanSession,
  useScanSessionStore,
  type ScanActivity,
} from '@/store/scan-session-store';
import type { FrameSet } from '@/types/camera.types';
import type { Services } from '@/types/services.types';

/** Captures frames for `handleFrames`, and reports each camera failure to the user. */
export async function runCaptureTask(
  { camera, haptics }: Pick<Services, 'camera' | 'haptics'>,
  activity: Exclude<ScanActivity, 'saving'>,
  handleFrames: (frames: FrameSet) => Promise<void>,
): Promise<void> {
  const { cameraStatus, hasTorch } = useScanSessionStore.getState();
  if (cameraStatus !== 'ready') return;

  await runScanTask(activity, async (signal) => {
    haptics.playFeedback('tap');
    const includesTorch = hasTorch && activity !== 'capturing';
    const result = await camera.captureFrames({ includesTorch, signal });
    if (signal.aborted) return;

    if (result.status === 'captured') await handleFrames(result.frames);
    else if (result.status === 'unsupported') suspendScanSession('unsupported');
    else showPrompt({ status: 'needs-coaching', reason: 'capture-failed' }, haptics);
  });
}
