import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon/Icon';
import { LIGHT_LABELS } from '@/components/Scan/light-labels';
import { OverlayText } from '@/components/Scan/OverlayText';
import { CARD_SHADOW, COLORS, RADII, SPACING } from '@/constants/design';
import { useLightMeter } from '@/hooks/scan/useLightMeter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScanSessionStore } from '@/store/scan-session-store';

export function LightChip(): ReactNode {
  const meteredState = useLightMeter();
  const prompt = useScanSessionStore((session) => session.prompt);
  const isRefused = prompt?.status === 'light-refused';
  // A capture's check has more evidence than the meter, so it takes precedence.
  const lightState = isRefused ? prompt.lightState : meteredState;
  const light = lightState && LIGHT_LABELS[lightState];
  useAnnouncement(light && `${light.label}. ${light.coaching}.`);
  // The meter pauses during a prompt, and its last state could contradict the prompt's text.
  if (prompt && !isRefused) return null;

  return (
    <View accessible role="status" style={[styles.meter, isRefused && styles.aboveSheet]}>
      <View style={styles.chip}>
        {light ? (
          <Icon
            name={light.icon}
            size={17}
            color={lightState === 'good' ? COLORS.success : COLORS.warning}
          />
        ) : (
          <ActivityIndicator aria-hidden color={COLORS.textSecondary} />
        )}
        <OverlayText variant="bodyStrong" color={COLORS.text}>
          {light?.label ?? 'Checking the light'}
        </OverlayText>
      </View>
      {!isRefused && (
        <View style={styles.coaching}>
          <OverlayText variant="caption" isCentered>
            {light?.coaching ?? 'Point the camera at the wall'}
          </OverlayText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: SPACING.sm },
  aboveSheet: { flex: 1, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    boxShadow: CARD_SHADOW,
  },
  coaching: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: COLORS.overlay,
  },
});
