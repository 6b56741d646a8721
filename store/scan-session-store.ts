import { create } from 'zustand';
import type { CameraCapabilities } from '@/types/camera.types';
import type { AmbientCalibration } from '@/types/measurement.types';
import type { ScanPrompt } from '@/types/scan.types';

export type ScanActivity = 'calibrating' | 'capturing' | 'flashing' | 'saving';

interface TimedCalibration {
  readonly ambientCalibration: AmbientCalibration;
  /** On the monotonic `performance.now()` timeline, which setting the clock does not move. */
  readonly expiresAtMs: number;
}

/** One visit to the Scan screen. It is never persisted. */
export interface ScanSession {
  readonly step: 'calibrate' | 'capture';
  readonly cameraStatus: 'starting' | 'ready' | 'failed' | 'unsupported';
  readonly hasTorch: boolean;
  readonly calibration: TimedCalibration | null;
  readonly hasCalibrationTimedOut: boolean;
  /** The rough match that the next result replaces. */
  readonly retakeScanId: string | null;
  readonly task: { readonly activity: ScanActivity; readonly controller: AbortController } | null;
  readonly prompt: ScanPrompt | null;
}

export const useScanSessionStore = create<ScanSession>(() => ({
  step: 'capture',
  cameraStatus: 'starting',
  hasTorch: false,
  calibration: null,
  hasCalibrationTimedOut: false,
  retakeScanId: null,
  task: null,
  prompt: null,
}));

const { getInitialState, getState, setState } = useScanSessionStore;

/** Aborts the running task and restores every default except `overrides`. */
export function resetScanSession(overrides: Partial<ScanSession> = {}): void {
  getState().task?.controller.abort();
  setState({ ...getInitialState(), ...overrides });
}

/** For a camera that stops while Scan stays open: only the user's position in the flow is kept. */
export function suspendScanSession(cameraStatus: ScanSession['cameraStatus']): void {
  const { step, retakeScanId } = getState();
  resetScanSession({ step, retakeScanId, cameraStatus });
}

export function setCameraReady({ hasTorch, canFixWhiteBalance }: CameraCapabilities): void {
  if (canFixWhiteBalance) setState({ cameraStatus: 'ready', hasTorch });
  else suspendScanSession('unsupported');
}

export function startCalibration(): void {
  setStep('calibrate');
}

export function cancelCalibration(): void {
  setStep('capture');
}

export function discardCalibration(): void {
  setState({ calibration: null });
}

export function dismissPrompt(): void {
  setState({ prompt: null });
}

export function cancelRetake(): void {
  setStep('capture');
  setState({ retakeScanId: null });
}

/** Aborts the running task, whose frames belong to the previous step. */
function setStep(step: ScanSession['step']): void {
  getState().task?.controller.abort();
  setState({ step, task: null, prompt: null });
}
