import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { findNodeHandle } from 'react-native';
import { cameraControl, type NativeCapabilities } from '@/modules/camera-control';
import { createModeSwitch, type ModeSwitch } from '@/services/camera/create-mode-switch';
import { waitForOperation } from '@/services/camera/wait-for-operation';
import type { ReticleGeometry } from '@/utils/camera/calculate-reticle-crop';

const NO_CAPABILITIES = { hasTorch: false, canFixWhiteBalance: false, hasSrgbToneCurve: false };

interface PreviewControls {
  readonly view: CameraView;
  readonly setTorch: (isOn: boolean) => void;
  readonly getGeometry: () => ReticleGeometry;
}

/** One running camera: expo-camera's view together with the native controls that it lacks. */
export interface CameraSession extends ModeSwitch {
  readonly capabilities: NativeCapabilities;
  getGeometry(): ReticleGeometry;
  getWhiteBalanceKelvin(): Promise<number | null>;
  takePicture(): Promise<CameraCapturedPicture>;
}

export async function openCameraSession({
  view,
  setTorch,
  getGeometry,
}: PreviewControls): Promise<CameraSession> {
  const viewTag = findNodeHandle(view)!;
  const setWhiteBalance = async (isFixed: boolean): Promise<void> =>
    cameraControl?.configure(viewTag, isFixed);

  const capabilities = (await cameraControl?.getCapabilities(viewTag)) ?? NO_CAPABILITIES;
  // This selects the tone curve, and clears a fixed white balance that Android kept from a closed view.
  await waitForOperation(setWhiteBalance(false));

  return {
    ...createModeSwitch({ setTorch, setWhiteBalance }),
    capabilities,
    getGeometry,
    getWhiteBalanceKelvin: async () => (await cameraControl?.getWhiteBalanceKelvin()) ?? null,
    takePicture: () => view.takePictureAsync({ exif: true, quality: 0.95, shutterSound: false }),
  };
}
