import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GlassPanel } from '@/components/Card/GlassPanel';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { CARD_SHADOW, COLORS, MIN_TARGET_PT } from '@/constants/design';

interface CircleButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly isOnDark?: boolean;
}

export function CircleButton({
  icon,
  label,
  onPress,
  isOnDark = false,
}: CircleButtonProps): ReactNode {
  const Surface = isOnDark ? View : GlassPanel;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [!isOnDark && styles.shadow, pressed && styles.pressed]}
    >
      <Surface style={[styles.circle, isOnDark && styles.onDark]}>
        <Icon name={icon} size={22} color={isOnDark ? COLORS.onDark : COLORS.text} />
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TARGET_PT,
    height: MIN_TARGET_PT,
    borderRadius: MIN_TARGET_PT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shadow: { borderRadius: MIN_TARGET_PT / 2, boxShadow: CARD_SHADOW },
  onDark: { backgroundColor: COLORS.onDarkFill, borderWidth: 1, borderColor: COLORS.onDarkEdge },
  // Liquid Glass renders incorrectly under a translucent parent, so a press scales instead.
  pressed: { transform: [{ scale: 0.92 }] },
});
