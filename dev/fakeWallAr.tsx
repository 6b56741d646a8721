import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PerspectiveRoom } from '@/components/WallPreview/PerspectiveRoom';
import { createDevStore } from '@/dev/create-dev-store';
import type { WallAr, WallArViewProps } from '@/types/wall-ar.types';
import { createPaintMaterial } from '@/utils/wall-preview/create-paint-material';

interface WallArState {
  readonly outcome: 'finds-walls' | 'no-walls' | 'fails' | 'unsupported';
  readonly isSessionRunning: boolean;
}

const DETECTION_DURATION_MS = 700;
const DRAWN_WALL_COUNT = 2;
const UNPAINTED_MATERIAL = createPaintMaterial('#DDD9D0', 'flat');

export const useWallArState = createDevStore<WallArState>('wall-ar', {
  outcome: 'finds-walls',
  isSessionRunning: false,
});

const { setState } = useWallArState;

function FakeWallArView({
  material,
  isActive,
  onWallCountChange,
  onError,
}: WallArViewProps): ReactNode {
  const outcome = useWallArState((state) => state.outcome);
  const [hasWalls, setHasWalls] = useState(false);
  const reportOutcome = useEffectEvent(() => {
    if (outcome === 'fails') return onError();
    setHasWalls(outcome === 'finds-walls');
    onWallCountChange(outcome === 'finds-walls' ? DRAWN_WALL_COUNT : 0);
  });

  useEffect(() => {
    if (!isActive) return;
    setState({ isSessionRunning: true });
    const timer = setTimeout(() => reportOutcome(), DETECTION_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setState({ isSessionRunning: false });
    };
  }, [isActive, outcome]);

  return (
    <View testID="fake-wall-ar" style={StyleSheet.absoluteFill}>
      <PerspectiveRoom material={hasWalls ? material : UNPAINTED_MATERIAL} />
    </View>
  );
}

export const fakeWallAr: WallAr = {
  isSupported: () => useWallArState.getState().outcome !== 'unsupported',
  View: FakeWallArView,
};
