import { useState, type ReactNode } from 'react';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { LiveUnavailable } from '@/components/WallPreview/LiveUnavailable';
import { LiveView } from '@/components/WallPreview/LiveView';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import type { PaintMaterial } from '@/types/wall-preview.types';

interface LiveStageProps {
  readonly material: PaintMaterial;
  readonly onUsePhoto: () => void;
}

export function LiveStage(props: LiveStageProps): ReactNode {
  const { permission, requestAccess } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === null) return <LoadingState message="Starting the camera…" />;
  if (permission !== 'granted')
    return <LiveUnavailable reason={permission} onResolve={requestAccess} {...props} />;
  if (hasFailed)
    return <LiveUnavailable reason="failed" onResolve={() => setHasFailed(false)} {...props} />;
  return (
    <>
      <LiveView onError={() => setHasFailed(true)} {...props} />
      <SwatchNotice />
    </>
  );
}
