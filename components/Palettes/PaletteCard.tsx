import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

interface PaletteCardProps {
  readonly name: string;
  readonly subtitle: string;
  readonly hexes: readonly string[];
  readonly onPress: () => void;
}

export function PaletteCard({ name, subtitle, hexes, onPress }: PaletteCardProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        {hexes.length > 0 && <PaletteStrip hexes={hexes} />}
        <View style={styles.caption}>
          <View style={styles.text}>
            <AppText variant="headline" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
