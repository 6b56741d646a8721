import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { DepthScanResult } from '@/types/depth-scanner.types';
import { convertCapturedRoom, type RoomConversion } from '@/utils/rooms/convert-captured-room';

type RoomScanState =
  | { readonly status: 'idle' }
  | { readonly status: 'unsupported' }
  | Exclude<DepthScanResult, { status: 'captured' }>
  | RoomConversion;

interface RoomScan {
  readonly state: RoomScanState;
  readonly isScanning: boolean;
  readonly startScan: () => void;
}

export function useRoomScan(): RoomScan {
  const { depthScanner, haptics } = useServices();
  const unitSystem = useUnitSystem();
  const { isRunning, runAction } = useAction();
  const [state, setState] = useState<RoomScanState>(() => ({
    status: depthScanner.isSupported() ? 'idle' : 'unsupported',
  }));

  const scanRoom = async (): Promise<void> => {
    const result = await depthScanner.scanRoom().catch(convertScanError);
    const nextState =
      result.status === 'captured' ? convertCapturedRoom(result.capturedRoom, unitSystem) : result;
    if (nextState.status !== 'cancelled')
      haptics.playFeedback(nextState.status === 'failed' ? 'warning' : 'success');
    setState(nextState);
  };

  return { state, isScanning: isRunning, startScan: () => void runAction(scanRoom) };
}

function convertScanError(error: unknown): DepthScanResult {
  console.warn('scanRoom rejected', error);
  return { status: 'failed', reason: 'unknown' };
}
