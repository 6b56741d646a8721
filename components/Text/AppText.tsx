import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { COLORS, MAX_FONT_SCALES, TYPOGRAPHY } from '@/constants/design';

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
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'title'
          ? MAX_FONT_SCALES.heading
          : MAX_FONT_SCALES.body
      }
      style={[TYPOGRAPHY[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
