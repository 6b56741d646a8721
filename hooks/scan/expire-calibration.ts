import { useScanSessionStore } from '@/store/scan-session-store';

/**
 * Discards an ambient calibration that has outlived `CALIBRATION_LIFETIME_MS`. Capture calls it
 * too, because a timer can fire late.
 */
export function expireCalibration(): void {
  const { calibration } = useScanSessionStore.getState();
  if (!calibration || performance.now() < calibration.expiresAtMs) return;
  useScanSessionStore.setState({ calibration: null, hasCalibrationTimedOut: true });
}
