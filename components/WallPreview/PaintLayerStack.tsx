import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/design';
import type { PaintLayers, PaintMaterial } from '@/types/wall-preview.types';

interface PaintLayerStackProps {
  readonly layerUris: PaintLayers<string>;
  readonly material: PaintMaterial;
  readonly isHidden: boolean;
}

/** A new paint or sheen changes only tints and an opacity, so no pixel is computed again. */
export function PaintLayerStack({
  layerUris,
  material,
  isHidden,
}: PaintLayerStackProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      <Layer uri={layerUris.paint} tintColor={material.hex} />
      <Layer uri={layerUris.light} tintColor={material.litHex} />
      <Layer uri={layerUris.shade} />
      <Layer uri={layerUris.gloss} tintColor={COLORS.onDark} opacity={material.glossOpacity} />
    </View>
  );
}

interface LayerProps {
  readonly uri: string;
  readonly tintColor?: string;
  readonly opacity?: number;
}

function Layer({ uri, tintColor, opacity }: LayerProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      tintColor={tintColor}
      resizeMode="stretch"
      fadeDuration={0}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
