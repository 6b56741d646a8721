import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, SPACING } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { ColorOfYear } from '@/types/discover.types';

export function ColorOfYearTile({ year, color }: ColorOfYear): ReactNode {
  return (
    <Touchable
      aria-label={`${color.name}, ${color.brand}, ${year}`}
      onPress={() => openColorScreen(color.id)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <PaletteStrip hexes={[color.hex]} height={104} />
        <View style={styles.caption}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {color.name}
          </AppText>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            color={COLORS.textSecondary}
          >
            {color.brand}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1 },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
