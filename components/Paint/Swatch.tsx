import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '@/constants/design';

interface SwatchProps extends PropsWithChildren {
  readonly hex: string;
  /** The side of a square swatch. Without it, `style` sets the size. */
  readonly size?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** A flat, opaque color with a hairline edge, so that whites show. Smart Invert leaves it alone. */
export function Swatch({ hex, size, style, children }: SwatchProps): ReactNode {
  return (
    <View
      accessibilityIgnoresInvertColors
      style={[styles.swatch, { width: size, height: size, backgroundColor: hex }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: RADII.swatch,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.swatchEdge,
  },
});
