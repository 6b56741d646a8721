import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { MAX_FONT_SCALES, RADII, SPACING, TONES, type Tone } from '@/constants/design';

export interface BadgeProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        color={foreground}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
});
