import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES } from '@/constants/design';

interface FigurePairProps {
  readonly figure: string;
  readonly caption: string;
}

/** The right-aligned lines at the end of a row. */
export function FigurePair({ figure, caption }: FigurePairProps): ReactNode {
  return (
    <View style={styles.pair}>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALES.compact} variant="bodyStrong">
        {figure}
      </AppText>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        variant="caption"
        color={COLORS.textSecondary}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { maxWidth: 98, alignItems: 'flex-end' },
  caption: { textAlign: 'right' },
});
