import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { Divider } from '@/components/List/Divider';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { AppText } from '@/components/Text/AppText';
import { Stat } from '@/components/Text/Stat';
import { COLORS, SPACING } from '@/constants/design';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';

export function ColorCard({ color }: { readonly color: CatalogColor }): ReactNode {
  return (
    <Card>
      <PaletteStrip hexes={[color.hex]} height={200} />
      <View style={styles.details}>
        <View>
          <AppText role="heading" variant="display">
            {color.name}
          </AppText>
          <AppText selectable color={COLORS.textSecondary}>
            {formatColorSubtitle(color)}
          </AppText>
        </View>
        <Divider />
        <View style={styles.stats}>
          <Stat value={`LRV ${color.lrv}`} label="Light it reflects, est." />
          <Stat value={color.hex} label="Screen color" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, padding: SPACING.lg },
  stats: { flexDirection: 'row', gap: SPACING.md },
});
