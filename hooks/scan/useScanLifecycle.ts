import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { expireCalibration } from '@/hooks/scan/expire-calibration';
import { useIsForeground } from '@/hooks/useIsForeground';
import {
  resetScanSession,
  suspendScanSession,
  useScanSessionStore,
} from '@/store/scan-session-store';

const EXPIRY_POLL_INTERVAL_MS = 500;

/** Ends the running capture and the calibration when Scan is left, hidden or idle for too long. */
export function useScanLifecycle(): { readonly isActive: boolean } {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCalibrated = useScanSessionStore((session) => session.calibration !== null);

  useEffect(() => {
    if (isFocused) return () => resetScanSession();
  }, [isFocused]);

  useEffect(() => {
    if (isForeground) return () => suspendScanSession('starting');
  }, [isForeground]);

  useEffect(() => {
    if (!isCalibrated) return;
    const timer = setInterval(expireCalibration, EXPIRY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCalibrated]);

  return { isActive: isFocused && isForeground };
}
