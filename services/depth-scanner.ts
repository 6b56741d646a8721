import { Camera } from 'expo-camera';
import { roomScanner } from '@/modules/room-scanner';
import type { DepthScanner } from '@/types/depth-scanner.types';

export const depthScanner: DepthScanner = {
  isSupported: () => roomScanner?.isSupported() ?? false,
  async scanRoom() {
    if (!roomScanner?.isSupported()) throw new Error('scanRoom requires isSupported() to be true');
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? roomScanner.scanRoom() : { status: 'failed', reason: 'camera-denied' };
  },
};
