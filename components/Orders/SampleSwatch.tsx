import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/design';

const VIEW_BOX_SIZE = 100;
const FACE_PATH = 'M8 1H92Q99 1 99 8V68Q89 89 68 99H8Q1 99 1 92V8Q1 1 8 1Z';
const FLAP_SHADOW_PATH = 'M99 68Q89 89 68 99Q71 87 67 73Q65.5 65.5 73 67Q87 71 99 68Z';
const FLAP_PATH = 'M99 68Q89 89 68 99Q74 89 71 76Q70 70 76 71Q89 74 99 68Z';

interface SampleSwatchProps {
  readonly hex: string;
  readonly size: number;
}

/** A paint as a peel-and-stick sheet, with one corner lifted from its backing. */
export function SampleSwatch({ hex, size }: SampleSwatchProps): ReactNode {
  const edge = { stroke: COLORS.swatchEdge, strokeWidth: VIEW_BOX_SIZE / size };
  return (
    <View aria-hidden accessibilityIgnoresInvertColors>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Rect x={1} y={1} width={98} height={98} rx={7} fill={COLORS.track} />
        <Path d={FACE_PATH} fill={hex} {...edge} />
        <Path d={FLAP_SHADOW_PATH} fill={COLORS.swatchEdge} />
        <Path d={FLAP_PATH} fill={COLORS.card} {...edge} />
      </Svg>
    </View>
  );
}
