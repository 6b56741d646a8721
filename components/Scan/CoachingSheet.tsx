import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { getCoachingText } from '@/components/Scan/get-coaching-text';
import { PromptSheet } from '@/components/Scan/PromptSheet';
import { useCaptureScan } from '@/hooks/scan/useCaptureScan';
import { useScanDistance } from '@/hooks/scan/useScanDistance';
import { dismissPrompt, startCalibration } from '@/store/scan-session-store';
import type { CoachingReason } from '@/types/scan.types';
import { requiresRecalibration } from '@/utils/scan/requires-recalibration';

const FLASH_RETRY_REASONS: readonly CoachingReason[] = [
  'too-far',
  'move-closer',
  'hold-still',
  'no-torch-signal',
];

export function CoachingSheet({ reason }: { readonly reason: CoachingReason }): ReactNode {
  const { captureScan } = useCaptureScan();
  const distance = useScanDistance();
  const offersCalibration = requiresRecalibration(reason);
  const offersFlashRetry = FLASH_RETRY_REASONS.includes(reason);

  return (
    <PromptSheet {...getCoachingText(reason, distance)}>
      {offersCalibration && <Button label="Calibrate" icon="contrast" onPress={startCalibration} />}
      {offersFlashRetry && (
        <Button
          label="Try flash again"
          icon="flash"
          variant={offersCalibration ? 'secondary' : 'primary'}
          onPress={() => captureScan('flash')}
        />
      )}
      {!offersCalibration && !offersFlashRetry && (
        <Button label="Aim again" onPress={dismissPrompt} />
      )}
    </PromptSheet>
  );
}
