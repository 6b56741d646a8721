import { router } from 'expo-router';
import { useScanSessionStore } from '@/store/scan-session-store';

/** Returns to Scan at its Calibrate step. The next result replaces the rough match `scanId`. */
export function startRetake(scanId: string): void {
  useScanSessionStore.setState({ step: 'calibrate', retakeScanId: scanId });
  router.dismissTo('/');
}
