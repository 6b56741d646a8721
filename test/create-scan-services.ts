import { simulateMeterSample, type SimulatedScene } from '@/dev/camera/simulate-frame';
import { hydrateStores } from '@/store/hydrate-stores';
import { resetScanSession } from '@/store/scan-session-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createFrames, createScene } from '@/test/create-scene';
import type { CaptureOptions, FrameSetResult, MeterResult } from '@/types/camera.types';

/** A fresh install with a ready camera. Changing the returned `scene` changes later frames. */
export async function createScanServices(overrides: Partial<SimulatedScene> = {}) {
  const scene = { ...createScene(overrides) };
  const storage = createMemoryStorage();
  const multiSet = jest.spyOn(storage, 'multiSet');
  await hydrateStores(storage);
  resetScanSession({ cameraStatus: 'ready', hasTorch: true });

  const camera = {
    Preview: () => null,
    getPermission: async () => 'granted',
    captureFrames: jest.fn(async (_: CaptureOptions): Promise<FrameSetResult> => ({
      status: 'captured',
      frames: createFrames(scene, 8),
    })),
    captureMeterSample: jest.fn(async (): Promise<MeterResult> => ({
      status: 'captured',
      ...simulateMeterSample(scene),
    })),
  };
  const haptics = { playFeedback: jest.fn() };
  const services = { camera, haptics, clock: { getNow: () => new Date('2027-01-07T12:00:00Z') } };
  return { scene, camera, haptics, multiSet, services: services as never };
}
