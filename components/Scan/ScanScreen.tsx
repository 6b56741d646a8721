import type { ReactNode } from 'react';
import { CameraUnavailable } from '@/components/Scan/CameraUnavailable';
import { Viewfinder } from '@/components/Scan/Viewfinder';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { useCatalogWarmUp } from '@/hooks/scan/useCatalogWarmUp';
import { useScanLifecycle } from '@/hooks/scan/useScanLifecycle';
import { suspendScanSession, useScanSessionStore } from '@/store/scan-session-store';

export function ScanScreen(): ReactNode {
  const { permission, requestAccess } = useCameraPermission();
  const { isActive } = useScanLifecycle();
  const cameraStatus = useScanSessionStore((session) => session.cameraStatus);
  const lacksPermission = permission === 'undetermined' || permission === 'denied';
  useCatalogWarmUp(lacksPermission || cameraStatus !== 'starting');

  if (lacksPermission) {
    return <CameraUnavailable reason={permission} onResolve={requestAccess} />;
  }
  if (cameraStatus === 'failed' || cameraStatus === 'unsupported') {
    return (
      <CameraUnavailable reason={cameraStatus} onResolve={() => suspendScanSession('starting')} />
    );
  }
  return <Viewfinder isCameraOn={isActive && permission === 'granted'} />;
}
