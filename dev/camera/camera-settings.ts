import type { SimulatedScene } from '@/dev/camera/simulate-frame';
import { createDevStore } from '@/dev/create-dev-store';
import type { ScanSession } from '@/store/scan-session-store';
import type { CameraPermission } from '@/types/camera.types';

export interface CameraSettings extends Omit<SimulatedScene, 'paper'> {
  /** `automatic` acts as a user who follows the steps: the paper is up only during Calibrate. */
  readonly paper: SimulatedScene['paper'] | 'automatic';
  readonly permission: CameraPermission;
  readonly promptAnswer: 'granted' | 'denied';
  readonly phone:
    | 'complete'
    | 'no-torch'
    | 'no-exposure-tags'
    | 'no-white-balance'
    | 'torch-fails'
    | 'capture-fails'
    | 'preview-fails';
}

export const useCameraSettings = createDevStore<CameraSettings>('camera', {
  paintHex: '#959E8F',
  light: 'daylight',
  distanceCm: 20,
  surface: 'smooth',
  paper: 'automatic',
  isShaky: false,
  permission: 'undetermined',
  promptAnswer: 'granted',
  phone: 'complete',
});

export function resolveScene(settings: CameraSettings, step: ScanSession['step']): SimulatedScene {
  if (settings.paper !== 'automatic') return { ...settings, paper: settings.paper };
  return { ...settings, paper: step === 'calibrate' ? 'full' : 'none' };
}
