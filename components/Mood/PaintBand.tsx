import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { CatalogColor } from '@/types/catalog.types';
import { chooseTextColor } from '@/utils/color/choose-text-color';

interface PaintBandProps {
  readonly color: CatalogColor;
  readonly roleName: string;
}

/** One full-width paint of a palette, as on a store's chip strip. It opens the color screen. */
export function PaintBand({ color, roleName }: PaintBandProps): ReactNode {
  const textColor = chooseTextColor(color.hex);
  return (
    <Touchable
      accessibilityIgnoresInvertColors
      aria-label={`${roleName}: ${color.name}, ${color.code}`}
      onPress={() => openColorScreen(color.id)}
      style={[styles.band, { backgroundColor: color.hex }]}
    >
      <View style={styles.paint}>
        <AppText variant="bodyStrong" color={textColor}>
          {color.name}
        </AppText>
        <AppText variant="caption" color={textColor}>
          {color.code}
        </AppText>
      </View>
      <AppText variant="caption" color={textColor}>
        {roleName}
      </AppText>
      <Icon name="chevron-forward" size={15} color={textColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  paint: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
