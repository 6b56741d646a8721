import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_SHADOW, COLORS, RADII, SPACING } from '@/constants/design';

interface CardProps extends PropsWithChildren {
  readonly isPadded?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Card({ isPadded = false, style, children }: CardProps): ReactNode {
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: COLORS.card,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.border,
    boxShadow: CARD_SHADOW,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
