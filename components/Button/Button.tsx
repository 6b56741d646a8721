import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { BUTTON_HEIGHT_PT, COLORS, MAX_FONT_SCALES, RADII, SPACING } from '@/constants/design';

const LABEL_COLORS = {
  primary: COLORS.onDark,
  secondary: COLORS.text,
  plain: COLORS.textSecondary,
  destructive: COLORS.danger,
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof LABEL_COLORS;
  readonly icon?: IconName;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="headline"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: COLORS.text },
  secondary: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.border },
  plain: {},
  destructive: { backgroundColor: COLORS.dangerTint },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, fontSize: 16 },
});
