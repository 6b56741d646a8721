import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { Card } from '@/components/Card/Card';
import { CalibrateIllustration } from '@/components/Scan/CalibrateIllustration';
import { OverlayText } from '@/components/Scan/OverlayText';
import { StepPanel } from '@/components/Scan/StepPanel';
import { ViewfinderLayout } from '@/components/Scan/ViewfinderLayout';
import { COLORS, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { useCalibrateCard } from '@/hooks/scan/useCalibrateCard';
import { useScanDistance } from '@/hooks/scan/useScanDistance';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { cancelCalibration, useScanSessionStore } from '@/store/scan-session-store';
import type { Rect } from '@/types/image.types';

export function CalibrateStep({ reticle }: { readonly reticle: Rect }): ReactNode {
  const { cameraStatus, task, retakeScanId } = useScanSessionStore();
  const calibrateCard = useCalibrateCard();
  const distance = useScanDistance();
  useAndroidBack(cancelCalibration);

  return (
    <ViewfinderLayout
      reticle={reticle}
      isSurroundDimmed
      header={
        <>
          <CircleButton
            icon="close"
            label="Cancel calibration"
            isOnDark
            onPress={cancelCalibration}
          />
          <OverlayText role="heading" variant="headline" isCentered style={styles.title}>
            {retakeScanId ? 'Free retake' : 'Calibrate'}
          </OverlayText>
        </>
      }
      aboveReticle={
        <Card style={styles.card}>
          <View style={styles.illustration}>
            <CalibrateIllustration distance={distance} />
          </View>
          <OverlayText variant="caption" color={COLORS.text} isCentered style={styles.caption}>
            Hold folded white paper flat on the wall. Aim from about {distance}, tilted a little.
          </OverlayText>
        </Card>
      }
    >
      <StepPanel
        stepNumber={1}
        instruction={task ? 'Hold still…' : 'Fill the square with the paper.'}
      />
      <Button
        label="Read the paper"
        icon="contrast"
        variant="secondary"
        isLoading={task !== null || cameraStatus !== 'ready'}
        onPress={calibrateCard}
      />
    </ViewfinderLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: MIN_TARGET_PT },
  card: { flex: 1, maxHeight: 260, borderWidth: 0 },
  illustration: { flex: 1, backgroundColor: COLORS.accentTint },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
