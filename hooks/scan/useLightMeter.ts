import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { suspendScanSession, useScanSessionStore } from '@/store/scan-session-store';
import type { Camera } from '@/types/camera.types';
import type { AmbientCalibration, LightState, MeterState } from '@/types/measurement.types';
import { reduceMeter } from '@/utils/measurement/reduce-meter';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

const SAMPLE_INTERVAL_MS = 600;

/** The live light state, or null before the first sample. It samples only while the camera is idle. */
export function useLightMeter(): LightState | null {
  const { camera } = useServices();
  const [lightState, setLightState] = useState<LightState | null>(null);
  const loopRef = useRef(Promise.resolve());
  const calibration = useScanSessionStore(
    (session) => session.calibration?.ambientCalibration ?? null,
  );
  const isIdle = useScanSessionStore(
    ({ cameraStatus, task, prompt }) => cameraStatus === 'ready' && !task && !prompt,
  );

  useEffect(() => {
    if (!isIdle) return;
    const controller = new AbortController();
    // Each loop starts after the previous one ends, so at most one meter frame is ever queued.
    loopRef.current = loopRef.current.then(() =>
      runMeterLoop(camera, calibration, controller.signal, setLightState),
    );
    return () => controller.abort();
  }, [camera, calibration, isIdle]);

  return lightState;
}

async function runMeterLoop(
  camera: Camera,
  calibration: AmbientCalibration | null,
  signal: AbortSignal,
  onUpdate: (lightState: LightState) => void,
): Promise<void> {
  let meterState: MeterState | null = null;
  while (!signal.aborted) {
    const interval = waitMilliseconds(SAMPLE_INTERVAL_MS);
    const result = await camera.captureMeterSample();
    if (signal.aborted) return;
    if (result.status === 'unsupported') return suspendScanSession('unsupported');
    if (result.status === 'captured') {
      meterState = reduceMeter(meterState, result, calibration);
      onUpdate(meterState.lightState);
    }
    await interval;
  }
}
