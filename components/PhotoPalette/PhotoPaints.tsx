import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { OptionRow } from '@/components/List/OptionRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PaintRow } from '@/components/Paint/PaintRow';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { COLORS } from '@/constants/design';
import type { CatalogColor } from '@/types/catalog.types';
import type { Photo } from '@/types/image.types';
import { clampValue } from '@/utils/math/clamp-value';

const CARD_ASPECT_RATIO = 8 / 5;
/** Between these fractions of the card's width, the photo shows uncropped. */
const MIN_PHOTO_FRACTION = 0.3;
const MAX_PHOTO_FRACTION = 0.8;

interface PhotoPaintsProps {
  readonly photo: Photo;
  readonly colors: readonly CatalogColor[];
  readonly selectedColors: readonly CatalogColor[];
  readonly onToggle: (color: CatalogColor) => void;
}

export function PhotoPaints({
  photo,
  colors,
  selectedColors,
  onToggle,
}: PhotoPaintsProps): ReactNode {
  const photoFraction = clampValue(
    photo.width / photo.height / CARD_ASPECT_RATIO,
    MIN_PHOTO_FRACTION,
    MAX_PHOTO_FRACTION,
  );
  return (
    <>
      <Card>
        <View accessibilityIgnoresInvertColors style={styles.comparison}>
          <Image
            accessible
            aria-label="Your photo"
            source={{ uri: photo.uri }}
            style={{ flex: photoFraction }}
          />
          <View style={[styles.bands, { flex: 1 - photoFraction }]}>
            {selectedColors.map(({ id, hex }) => (
              <View key={id} style={{ flex: 1, backgroundColor: hex }} />
            ))}
          </View>
        </View>
      </Card>
      <SectionHeader title="Paints to keep" />
      <RowGroup>
        {colors.map((color) => (
          <OptionRow
            key={color.id}
            role="checkbox"
            isChecked={selectedColors.includes(color)}
            onPress={() => onToggle(color)}
          >
            <PaintRow color={color} />
          </OptionRow>
        ))}
      </RowGroup>
      <SwatchNotice />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: 3, aspectRatio: CARD_ASPECT_RATIO },
  bands: { backgroundColor: COLORS.track },
});
