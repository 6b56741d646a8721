import { discardCalibration, useScanSessionStore } from '@/store/scan-session-store';
import type { Haptics } from '@/types/device.types';
import type { ScanPrompt } from '@/types/scan.types';
import { requiresRecalibration } from '@/utils/scan/requires-recalibration';

export function showPrompt(prompt: ScanPrompt, haptics: Haptics): void {
  if (prompt.status === 'needs-coaching' && requiresRecalibration(prompt.reason))
    discardCalibration();
  if (prompt.status !== 'uncalibrated') haptics.playFeedback('warning');
  useScanSessionStore.setState({ prompt });
}
