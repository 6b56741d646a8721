import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { expireCalibration } from '@/hooks/scan/expire-calibration';
import { openResultScreen } from '@/hooks/scan/open-result-screen';
import { runCaptureTask } from '@/hooks/scan/run-capture-task';
import { runScanTask } from '@/hooks/scan/run-scan-task';
import { saveScan } from '@/hooks/scan/save-scan';
import { showPrompt } from '@/hooks/scan/show-prompt';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { scanQuotaStore } from '@/store/scan-quota-store';
import {
  discardCalibration,
  startCalibration,
  useScanSessionStore,
} from '@/store/scan-session-store';
import { scanStore } from '@/store/scan-store';
import { torchCalibrationStore } from '@/store/torch-calibration-store';
import type {
  CaptureOutcome,
  LightRefusal,
  Reading,
  ScanAccess,
  ScanQuestion,
} from '@/types/scan.types';
import { evaluateCapture } from '@/utils/scan/evaluate-capture';
import { resolveScanAccess } from '@/utils/scan/resolve-scan-access';

const SAVE_FAILURE_MESSAGE =
  'That scan didn’t save, so it didn’t count. Free up some space and try again.';

const { getState: getSession } = useScanSessionStore;

interface ScanActions {
  readonly captureScan: (method: 'standard' | 'flash') => Promise<void>;
  /** Proceeds to `prompt.nextOutcome`. Does nothing once `prompt` has closed. */
  readonly continueScan: (prompt: LightRefusal | ScanQuestion) => Promise<void>;
}

/** Takes a scan from the tap to its Result, through the quota, the light check and the save. */
export function useCaptureScan(): ScanActions {
  const services = useServices();
  const { runWithPlus } = usePlusGate();
  const { runAction } = useAction();

  // After a purchase the phone no longer points at the wall, so the scan restarts at step 1.
  const openPaywall = (method: Reading['method']): void =>
    runWithPlus(method === 'flash' ? 'flash' : 'scans', startCalibration);

  const finishScan = async (outcome: CaptureOutcome): Promise<void> => {
    if (outcome.status !== 'accepted') return showPrompt(outcome, services.haptics);
    const { reading } = outcome;
    const access = getScanAccess();
    if (access === 'locked') return openPaywall(reading.method);
    // A retake that was itself a rough match would earn another retake, without end.
    if (access === 'retake' && !reading.isCalibrated) return startCalibration();

    const saveAndOpen = async (): Promise<void> => {
      const scanId = await saveScan(reading, {
        now: services.clock.getNow(),
        usedFreeQuota: access === 'free-scan',
        replacedScanId: access === 'retake' ? getSession().retakeScanId : null,
      });
      discardCalibration();
      services.haptics.playFeedback('success');
      openResultScreen(scanId);
    };
    await runAction(saveAndOpen, { failureMessage: SAVE_FAILURE_MESSAGE });
  };

  const captureScan: ScanActions['captureScan'] = async (method) => {
    if (getSession().task) return;
    const access = getScanAccess();
    if (access === 'locked') return openPaywall(method);
    expireCalibration();
    if (access === 'retake' && !getSession().calibration) return startCalibration();

    const calibrations = {
      ambientCalibration: getSession().calibration?.ambientCalibration ?? null,
      torchCalibration: torchCalibrationStore.getValue(),
    };
    await runCaptureTask(services, method === 'flash' ? 'flashing' : 'capturing', (frames) =>
      finishScan(evaluateCapture(frames, method, calibrations)),
    );
  };

  const continueScan: ScanActions['continueScan'] = async (prompt) => {
    const { nextOutcome } = prompt;
    if (!nextOutcome || getSession().prompt !== prompt) return;
    await runScanTask('saving', () => finishScan(nextOutcome));
  };

  return { captureScan, continueScan };
}

function getScanAccess(): ScanAccess {
  const { retakeScanId } = getSession();
  return resolveScanAccess({
    hasPlus: readPlusAccess() === 'unlocked',
    freeScansLeft: scanQuotaStore.getValue().freeScansLeft,
    retakeScan: retakeScanId ? scanStore.getRecord(retakeScanId) : null,
  });
}
