import { CALIBRATION_LIFETIME_MS } from '@/constants/scan';
import { runCaptureTask } from '@/hooks/scan/run-capture-task';
import { showPrompt } from '@/hooks/scan/show-prompt';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { discardCalibration, useScanSessionStore } from '@/store/scan-session-store';
import { torchCalibrationStore } from '@/store/torch-calibration-store';
import type { AmbientCalibration } from '@/types/measurement.types';
import { calibrateCard } from '@/utils/measurement/calibrate-card';

/** Returns a function that reads the white card and, on success, returns to the capture step. */
export function useCalibrateCard(): () => Promise<void> {
  const services = useServices();
  const { runAction } = useAction();

  return () =>
    runCaptureTask(services, 'calibrating', async (frames) => {
      const result = calibrateCard(frames);
      if (result.status === 'rejected') {
        discardCalibration();
        showPrompt({ status: 'needs-coaching', reason: `card-${result.reason}` }, services.haptics);
        return;
      }
      const { ambientCalibration, torchCalibration } = result;
      applyCalibration(ambientCalibration);
      services.haptics.playFeedback('success');
      if (torchCalibration)
        await runAction(() => torchCalibrationStore.updateValue(() => torchCalibration));
    });
}

function applyCalibration(ambientCalibration: AmbientCalibration): void {
  useScanSessionStore.setState({
    step: 'capture',
    calibration: { ambientCalibration, expiresAtMs: performance.now() + CALIBRATION_LIFETIME_MS },
    hasCalibrationTimedOut: false,
  });
}
