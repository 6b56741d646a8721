import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { create } from 'zustand';
import { resolveScene, useCameraSettings } from '@/dev/camera/camera-settings';
import {
  simulateFrame,
  simulateMeterSample,
  type SimulatedScene,
} from '@/dev/camera/simulate-frame';
import { SimulatedWall } from '@/dev/camera/SimulatedWall';
import { useScanSessionStore } from '@/store/scan-session-store';
import type {
  Camera,
  CameraPreviewProps,
  CaptureFailure,
  CaptureOptions,
  FrameSetResult,
  MeterResult,
} from '@/types/camera.types';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

const METER_DURATION_MS = 80;
const AMBIENT_DURATION_MS = 400;
const TORCH_DURATION_MS = 450;

const captureMutex = new Mutex();
const useCameraState = create(() => ({ isRunning: false, isTorchOn: false }));
const { setState: setCameraState } = useCameraState;

function FakePreview({ reticle, onReady, onError }: CameraPreviewProps): ReactNode {
  const settings = useCameraSettings();
  const step = useScanSessionStore((session) => session.step);
  const isTorchOn = useCameraState((state) => state.isTorchOn);
  const { phone } = settings;
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (phone === 'preview-fails') return reportError();
    setCameraState({ isRunning: true });
    reportReady({
      hasTorch: phone !== 'no-torch',
      canFixWhiteBalance: phone !== 'no-white-balance',
    });
    return () => setCameraState({ isRunning: false, isTorchOn: false });
  }, [phone]);

  return (
    <SimulatedWall scene={resolveScene(settings, step)} reticle={reticle} isTorchOn={isTorchOn} />
  );
}

function getScene(): SimulatedScene {
  return resolveScene(useCameraSettings.getState(), useScanSessionStore.getState().step);
}

function findFailure(signal?: AbortSignal): CaptureFailure | null {
  const { phone } = useCameraSettings.getState();
  if (signal?.aborted || !useCameraState.getState().isRunning) return { status: 'cancelled' };
  if (phone === 'no-exposure-tags' || phone === 'no-white-balance') {
    return { status: 'unsupported', reason: phone };
  }
  return phone === 'capture-fails' ? { status: 'failed' } : null;
}

async function captureMeterSample(): Promise<MeterResult> {
  await waitMilliseconds(METER_DURATION_MS);
  return findFailure() ?? { status: 'captured', ...simulateMeterSample(getScene()) };
}

async function captureFrames({ includesTorch, signal }: CaptureOptions): Promise<FrameSetResult> {
  await waitMilliseconds(AMBIENT_DURATION_MS);
  const failure = findFailure(signal);
  if (failure) return failure;

  const { phone } = useCameraSettings.getState();
  const scene = getScene();
  const frames = { auto: simulateFrame(scene, 'auto'), daylight: simulateFrame(scene, 'daylight') };
  if (!includesTorch || phone === 'no-torch') return { status: 'captured', frames };

  // A hot phone accepts the torch command and stays dark.
  const isTorchOn = phone !== 'torch-fails';
  setCameraState({ isTorchOn });
  await waitMilliseconds(TORCH_DURATION_MS);
  setCameraState({ isTorchOn: false });
  const torch = isTorchOn ? simulateFrame(scene, 'torch') : frames.daylight;
  return findFailure(signal) ?? { status: 'captured', frames: { ...frames, torch } };
}

export const fakeCamera: Camera = {
  Preview: FakePreview,
  getPermission: async () => useCameraSettings.getState().permission,
  async requestPermission() {
    const { permission, promptAnswer } = useCameraSettings.getState();
    if (permission !== 'undetermined') return permission;
    useCameraSettings.setState({ permission: promptAnswer });
    return promptAnswer;
  },
  captureMeterSample: () => captureMutex.runExclusive(captureMeterSample),
  captureFrames: (options) => captureMutex.runExclusive(() => captureFrames(options)),
};
