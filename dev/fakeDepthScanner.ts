import { createDevStore } from '@/dev/create-dev-store';
import type { CapturedRoom, DepthScanner, RoomScanFailure } from '@/types/depth-scanner.types';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

interface DepthScannerState {
  readonly outcome: 'captured' | 'cancelled' | 'unsupported' | RoomScanFailure;
}

const SCAN_DURATION_MS = 400;

const LIVING_ROOM: CapturedRoom = {
  walls: [
    { widthM: 4.8712, heightM: 2.4391 },
    { widthM: 3.6604, heightM: 2.4391 },
    { widthM: 4.8838, heightM: 2.4391 },
    { widthM: 3.6571, heightM: 2.4391 },
  ],
  doors: [{ widthM: 0.8127, heightM: 2.0318 }],
  windows: [
    { widthM: 1.5236, heightM: 1.2189 },
    { widthM: 0.9141, heightM: 1.2204 },
  ],
  openings: [{ widthM: 1.2172, heightM: 2.1329 }],
};

export const useDepthScannerState = createDevStore<DepthScannerState>('depth-scanner', {
  outcome: 'captured',
});

export const fakeDepthScanner: DepthScanner = {
  isSupported: () => useDepthScannerState.getState().outcome !== 'unsupported',
  async scanRoom() {
    await waitMilliseconds(SCAN_DURATION_MS);
    const { outcome } = useDepthScannerState.getState();
    switch (outcome) {
      case 'captured':
        return { status: 'captured', capturedRoom: LIVING_ROOM };
      case 'no-walls':
        return { status: 'captured', capturedRoom: { ...LIVING_ROOM, walls: [] } };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'unsupported':
        throw new Error('scanRoom was called while isSupported() is false');
      default:
        return { status: 'failed', reason: outcome };
    }
  },
};
