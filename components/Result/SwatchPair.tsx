import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { chooseTextColor } from '@/utils/color/choose-text-color';

interface SwatchPairProps {
  readonly scanHex: string;
  readonly matchHex: string;
}

/** The scan and its best match, touching so that any difference shows as an edge. */
export function SwatchPair({ scanHex, matchHex }: SwatchPairProps): ReactNode {
  return (
    <View accessibilityIgnoresInvertColors style={styles.pair}>
      {Object.entries({ 'Your scan': scanHex, 'Best match': matchHex }).map(([label, hex]) => (
        <View key={label} style={[styles.swatch, { backgroundColor: hex }]}>
          <AppText variant="captionStrong" color={chooseTextColor(hex)}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    aspectRatio: 2.1,
    maxHeight: 260,
    width: '100%',
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
  swatch: { flex: 1, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
