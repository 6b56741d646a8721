import type { ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { LightChip } from '@/components/Scan/LightChip';
import { OverlayPill } from '@/components/Scan/OverlayPill';
import { QuotaPill } from '@/components/Scan/QuotaPill';
import { ShutterRow } from '@/components/Scan/ShutterRow';
import { StepPanel } from '@/components/Scan/StepPanel';
import { ViewfinderLayout } from '@/components/Scan/ViewfinderLayout';
import { useCaptureScan } from '@/hooks/scan/useCaptureScan';
import { useScanAccess } from '@/hooks/scan/useScanAccess';
import {
  startCalibration,
  useScanSessionStore,
  type ScanSession,
} from '@/store/scan-session-store';
import type { Rect } from '@/types/image.types';
import type { ScanAccess } from '@/types/scan.types';

export function CaptureStep({ reticle }: { readonly reticle: Rect }): ReactNode {
  const session = useScanSessionStore();
  const access = useScanAccess();
  const { captureScan } = useCaptureScan();
  const isCalibrated = session.calibration !== null;
  const isLocked = access === 'locked';
  const isCalibrationNext = !isCalibrated && !isLocked && !session.task;
  const panel = (
    <StepPanel stepNumber={isCalibrated ? 2 : 1} instruction={getInstruction(session, access)} />
  );

  return (
    <ViewfinderLayout
      reticle={reticle}
      header={
        <>
          <QuotaPill access={access} />
          <OverlayPill
            icon="contrast"
            label="Calibrate"
            isHighlighted={isCalibrationNext}
            onPress={startCalibration}
          />
        </>
      }
      // The key clears the last light state when the camera stops.
      aboveReticle={<LightChip key={session.cameraStatus} />}
    >
      {isCalibrationNext ? <Touchable onPress={startCalibration}>{panel}</Touchable> : panel}
      <ShutterRow
        isBusy={session.task !== null || session.cameraStatus !== 'ready'}
        isLocked={isLocked}
        onCapture={() => captureScan('standard')}
      />
    </ViewfinderLayout>
  );
}

function getInstruction(
  { task, calibration, hasCalibrationTimedOut }: ScanSession,
  access: ScanAccess,
): string {
  if (task?.activity === 'flashing') return 'Hold still for the flash…';
  if (task) return 'Hold still…';
  if (access === 'locked') return 'Keep scanning with Plus.';
  if (calibration) return 'Slide the paper away and capture.';
  if (hasCalibrationTimedOut) return 'A minute passed. Calibrate again.';
  return 'Get white paper and tap Calibrate.';
}
