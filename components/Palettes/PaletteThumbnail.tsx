import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Swatch } from '@/components/Paint/Swatch';
import { COLORS } from '@/constants/design';
import { useCatalog } from '@/hooks/useCatalog';
import { listColorHexes } from '@/utils/palettes/list-color-hexes';

const MAX_BAND_COUNT = 5;

interface PaletteThumbnailProps {
  readonly colorIds: readonly string[];
  /** Replaces the default size, a square for the leading edge of a row. */
  readonly style?: StyleProp<ViewStyle>;
}

export function PaletteThumbnail({ colorIds, style }: PaletteThumbnailProps): ReactNode {
  const hexes = listColorHexes(useCatalog(), colorIds, MAX_BAND_COUNT);
  return (
    <Swatch hex={COLORS.page} style={[styles.thumbnail, style ?? styles.square]}>
      {hexes.map((hex, index) => (
        <View key={index} style={{ flex: 1, backgroundColor: hex }} />
      ))}
    </Swatch>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexDirection: 'row', overflow: 'hidden' },
  square: { width: 44, height: 44 },
});
