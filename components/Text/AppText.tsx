import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { COLORS, TYPOGRAPHY } from '@/constants/design';

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof TYPOGRAPHY;
  readonly color?: string;
  readonly isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = COLORS.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[TYPOGRAPHY[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
