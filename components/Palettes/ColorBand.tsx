import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { HarmonyButton } from '@/components/Palettes/HarmonyButton';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { MISSING_PAINT_NAME, MISSING_PAINT_SUBTITLE } from '@/constants/palettes';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';
import { chooseTextColor } from '@/utils/color/choose-text-color';

interface ColorBandProps {
  /** Null for an id that the catalog lacks. */
  readonly color: CatalogColor | null;
  readonly minHeight: number;
  readonly isDraggable: boolean;
  readonly onOpenMenu: () => void;
}

/** One full-width swatch of a palette. It must render inside a `Sortable.Grid`. */
export function ColorBand({
  color,
  minHeight,
  isDraggable,
  onOpenMenu,
}: ColorBandProps): ReactNode {
  const { title, subtitle } = color
    ? formatColorLabels(color)
    : { title: MISSING_PAINT_NAME, subtitle: MISSING_PAINT_SUBTITLE };
  const backgroundColor = color?.hex ?? COLORS.card;
  const textColor = color ? chooseTextColor(color.hex) : COLORS.textSecondary;

  return (
    <View accessibilityIgnoresInvertColors style={{ backgroundColor }}>
      <Touchable
        onPress={color ? () => openColorScreen(color.id) : onOpenMenu}
        style={[styles.label, { minHeight }]}
      >
        <AppText variant="title" color={textColor}>
          {title}
        </AppText>
        <AppText variant="caption" color={textColor}>
          {subtitle}
        </AppText>
      </Touchable>
      {color && (
        <View style={styles.harmony}>
          <HarmonyButton color={color} textColor={textColor} />
        </View>
      )}
      <Touchable
        aria-label={`Options for ${title}`}
        onPress={onOpenMenu}
        style={[styles.corner, styles.menu]}
      >
        <Icon name="ellipsis-horizontal" color={textColor} />
      </Touchable>
      {isDraggable && (
        <Sortable.Handle style={[styles.corner, styles.handle]}>
          <View testID="drag-handle">
            <Icon name="reorder-two-outline" size={24} color={textColor} />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: 14,
    paddingLeft: SPACING.lg,
    paddingRight: MIN_TARGET_PT + SPACING.sm,
    paddingBottom: MIN_TARGET_PT + SPACING.md,
  },
  harmony: { position: 'absolute', left: SPACING.lg, bottom: 6 },
  corner: {
    position: 'absolute',
    right: 6,
    width: MIN_TARGET_PT,
    height: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menu: { top: 6 },
  handle: { bottom: 6 },
});
