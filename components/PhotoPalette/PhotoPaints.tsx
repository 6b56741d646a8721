import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { PaintRow } from '@/components/Paint/PaintRow';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { OptionRow } from '@/components/Palettes/OptionRow';
import type { PhotoExtraction } from '@/hooks/palettes/usePhotoPalette';
import type { CatalogColor } from '@/types/catalog.types';
import { clampValue } from '@/utils/math/clamp-value';

/** A tall photo is cropped to this ratio, so that the paints start on the first screen. */
const MIN_ASPECT_RATIO = 3 / 2;
const MAX_ASPECT_RATIO = 3;

interface PhotoPaintsProps {
  readonly extraction: PhotoExtraction;
  readonly keptColors: readonly CatalogColor[];
  readonly onToggle: (color: CatalogColor) => void;
}

export function PhotoPaints({
  extraction: { photo, colors },
  keptColors,
  onToggle,
}: PhotoPaintsProps): ReactNode {
  const aspectRatio = clampValue(photo.width / photo.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <>
      <Card>
        <View style={{ aspectRatio }}>
          <Image
            accessibilityIgnoresInvertColors
            accessible
            aria-label="Your photo"
            source={{ uri: photo.uri }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <PaletteStrip hexes={keptColors.map(({ hex }) => hex)} height={56} />
      </Card>
      <SectionHeader title="Paints to keep" />
      <RowGroup>
        {colors.map((color) => (
          <OptionRow
            key={color.id}
            role="checkbox"
            isChecked={keptColors.includes(color)}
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
