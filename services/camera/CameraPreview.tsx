import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openCameraSession, type CameraSession } from '@/services/camera/open-camera-session';
import type { CameraPreviewProps } from '@/types/camera.types';
import type { Size } from '@/types/image.types';
import { calculateViewfinderRect } from '@/utils/camera/calculate-viewfinder-rect';

/** On Android a camera that is busy or disabled emits neither `onCameraReady` nor `onMountError`. */
const START_TIMEOUT_MS = 10_000;

interface SessionPreviewProps extends CameraPreviewProps {
  /** Makes `session` the one that captures use, until the returned function is called. */
  readonly attachSession: (session: CameraSession) => () => void;
}

export function CameraPreview({
  reticle,
  onReady,
  onError,
  attachSession,
}: SessionPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const [previewSize, setPreviewSize] = useState<Size>({ width: 0, height: 0 });
  const [isRunning, setIsRunning] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const viewfinder = calculateViewfinderRect(previewSize, reticle);

  const geometryRef = useRef({ viewfinder, reticleSidePt: reticle.width });
  useEffect(() => {
    geometryRef.current = { viewfinder, reticleSidePt: reticle.width };
  });

  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (isRunning) return;
    const timeoutId = setTimeout(() => reportError(), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isRunning]);

  useEffect(() => {
    if (!isRunning || !viewRef.current) return;
    let isMounted = true;
    let detachSession: (() => void) | undefined;
    openCameraSession({
      view: viewRef.current,
      setTorch: setIsTorchOn,
      getGeometry: () => geometryRef.current,
    }).then(
      (session) => {
        if (!isMounted) return;
        detachSession = attachSession(session);
        reportReady(session.capabilities);
      },
      () => isMounted && reportError(),
    );
    return () => {
      isMounted = false;
      detachSession?.();
    };
  }, [attachSession, isRunning]);

  const { x: left, y: top, width, height } = viewfinder;
  return (
    <View
      testID="camera-preview"
      onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.clip]}
    >
      {previewSize.width > 0 && (
        <CameraView
          ref={viewRef}
          facing="back"
          flash="off"
          pictureSize="1280x720"
          animateShutter={false}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsRunning(true)}
          onMountError={() => onError()}
          style={{ position: 'absolute', left, top, width, height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
