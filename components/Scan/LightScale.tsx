import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FLOATING_SHADOW, RADII } from '@/constants/design';
import { LIGHT_SCALE_GRADIENTS } from '@/constants/scan-colors';
import type { LightRefusal } from '@/types/scan.types';
import { getLightScale } from '@/utils/scan/get-light-scale';

const MARKER_SIZE_PT = 20;
const END_LABELS = {
  warm: ['Too warm', 'Daylight'],
  dim: ['Too dim', 'Bright'],
  shadow: ['Deep shadow', 'Even light'],
} as const;

/** Shows the measured light against the threshold that it missed. */
export function LightScale({
  refusal: { lightState, metrics },
}: {
  readonly refusal: LightRefusal;
}): ReactNode {
  const { label, position, thresholdPosition } = getLightScale(lightState, metrics);
  const [worstLabel, bestLabel] = END_LABELS[lightState];
  return (
    <View accessible role="img" aria-label={`${label}. ${worstLabel}.`} style={styles.scale}>
      <View style={styles.row}>
        <View style={{ flex: position }} />
        <AppText variant="captionStrong">{label}</AppText>
        <View style={{ flex: 1 - position }} />
      </View>
      <View style={styles.track}>
        <LinearGradient
          colors={LIGHT_SCALE_GRADIENTS[lightState]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
        <View style={styles.markerRange}>
          <View style={[styles.threshold, { left: `${thresholdPosition * 100}%` }]} />
          <View style={[styles.marker, { left: `${position * 100}%` }]} />
        </View>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {worstLabel}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {bestLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2, marginBottom: 4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { height: MARKER_SIZE_PT, justifyContent: 'center' },
  gradient: { height: 10, borderRadius: RADII.pill },
  markerRange: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARKER_SIZE_PT / 2,
    right: MARKER_SIZE_PT / 2,
  },
  threshold: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: 2,
    borderRadius: 1,
    backgroundColor: COLORS.textSecondary,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE_PT,
    height: MARKER_SIZE_PT,
    marginLeft: -MARKER_SIZE_PT / 2,
    borderWidth: 3,
    borderColor: COLORS.card,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
    boxShadow: FLOATING_SHADOW,
  },
});
