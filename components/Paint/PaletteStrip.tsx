import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/design';

interface PaletteStripProps {
  readonly hexes: readonly string[];
  readonly height?: number;
}

/** Equal, touching bands of color for the top of a card. */
export function PaletteStrip({ hexes, height = 84 }: PaletteStripProps): ReactNode {
  return (
    <View accessibilityIgnoresInvertColors style={[styles.strip, { height }]}>
      {hexes.map((hex, index) => (
        <View key={index} style={{ flex: 1, backgroundColor: hex }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    backgroundColor: COLORS.track,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
});
