import { Camera as ExpoCamera } from 'expo-camera';
import type { Camera } from '@/types/camera.types';

export function createPermissionControls(): Pick<Camera, 'getPermission' | 'requestPermission'> {
  let wasLastRequestDenied = false;
  return {
    async getPermission() {
      const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied, although it would prompt again.
      return status === 'denied' && canAskAgain && !wasLastRequestDenied ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await ExpoCamera.requestCameraPermissionsAsync();
      wasLastRequestDenied = status === 'denied';
      return status;
    },
  };
}
