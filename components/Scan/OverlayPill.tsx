import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { overlayStyles } from '@/components/Scan/overlay-styles';
import { OverlayText } from '@/components/Scan/OverlayText';
import { COLORS, MIN_TARGET_PT, RADII } from '@/constants/design';

interface OverlayPillProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
  readonly isHighlighted?: boolean;
  readonly onPress?: () => void;
}

export function OverlayPill({
  label,
  accessibilityLabel = label,
  icon,
  isHighlighted = false,
  onPress,
}: OverlayPillProps): ReactNode {
  const color = isHighlighted ? COLORS.text : COLORS.onDark;
  const pill = (
    <View style={[styles.pill, overlayStyles.surface, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <OverlayText variant="captionStrong" color={color}>
        {label}
      </OverlayText>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_PT, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
  },
  highlighted: { backgroundColor: COLORS.card },
});
