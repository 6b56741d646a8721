import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon/Icon';
import { overlayStyles } from '@/components/Scan/overlay-styles';
import { OverlayText } from '@/components/Scan/OverlayText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** With larger text the instruction wraps, and the markers would push the panel over the reticle. */
const MAX_MARKER_FONT_SCALE = 1.15;

interface StepMarkerProps {
  readonly stepNumber: number;
  readonly currentStepNumber: number;
  readonly label: string;
}

function StepMarker({ stepNumber, currentStepNumber, label }: StepMarkerProps): ReactNode {
  const isDone = stepNumber < currentStepNumber;
  const isCurrent = stepNumber === currentStepNumber;
  return (
    <View style={styles.row}>
      <View style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}>
        {isDone ? (
          <Icon name="checkmark" size={13} />
        ) : (
          <OverlayText variant="tab" color={isCurrent ? COLORS.text : COLORS.onDark}>
            {stepNumber}
          </OverlayText>
        )}
      </View>
      <OverlayText variant="captionStrong">{label}</OverlayText>
    </View>
  );
}

interface StepPanelProps {
  readonly stepNumber: 1 | 2;
  readonly instruction: string;
}

/** The two steps of a scan, and what to do next. */
export function StepPanel({ stepNumber, instruction }: StepPanelProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(instruction);
  return (
    <View style={[styles.panel, overlayStyles.surface]}>
      {fontScale <= MAX_MARKER_FONT_SCALE && (
        <View aria-hidden style={styles.row}>
          <StepMarker stepNumber={1} currentStepNumber={stepNumber} label="White paper" />
          <View style={styles.connector} />
          <StepMarker stepNumber={2} currentStepNumber={stepNumber} label="Wall" />
        </View>
      )}
      <OverlayText isCentered>{instruction}</OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 322,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    padding: 10,
    borderRadius: RADII.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  connector: { width: 26, height: 1, backgroundColor: COLORS.onDarkEdge },
  marker: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.onDarkEdge,
  },
  current: { backgroundColor: COLORS.onDark },
  done: { backgroundColor: COLORS.successOnDark },
});
