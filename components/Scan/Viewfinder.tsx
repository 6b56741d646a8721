import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LightStatusBar } from '@/components/Layout/LightStatusBar';
import { CalibrateStep } from '@/components/Scan/CalibrateStep';
import { CaptureStep } from '@/components/Scan/CaptureStep';
import { ScanPrompts } from '@/components/Scan/ScanPrompts';
import { COLORS } from '@/constants/design';
import { STATUS_BAR_GRADIENT } from '@/constants/scan-colors';
import { useServices } from '@/hooks/useServices';
import {
  setCameraReady,
  suspendScanSession,
  useScanSessionStore,
} from '@/store/scan-session-store';
import type { Rect } from '@/types/image.types';
import { calculateReticle } from '@/utils/scan/calculate-reticle';

/** Both steps share one mounted preview and one reticle, so the card and the wall are read alike. */
export function Viewfinder({ isCameraOn }: { readonly isCameraOn: boolean }): ReactNode {
  const { Preview } = useServices().camera;
  const step = useScanSessionStore((session) => session.step);
  const [reticle, setReticle] = useState<Rect | null>(null);
  const Step = step === 'calibrate' ? CalibrateStep : CaptureStep;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen reports an empty layout.
    if (layout.width > 0) setReticle(calculateReticle(layout));
  };

  return (
    <View accessibilityIgnoresInvertColors onLayout={handleLayout} style={styles.screen}>
      <LightStatusBar />
      {reticle && isCameraOn && (
        <Preview
          reticle={reticle}
          onReady={setCameraReady}
          onError={() => suspendScanSession('failed')}
        />
      )}
      <LinearGradient colors={STATUS_BAR_GRADIENT} style={styles.statusBarGradient} />
      {reticle && <Step reticle={reticle} />}
      <ScanPrompts />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.text },
  statusBarGradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 120 },
});
