import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { COLORS } from '@/constants/design';
import type { CatalogColor } from '@/types/catalog.types';
import { convertLabToHex } from '@/utils/color/convert-hex';
import { convertLabToLch, convertLchToLab } from '@/utils/color/convert-lch';

const RING_RADIUS = 86;
const RING_WIDTH = 20;
const MARKER_RADIUS = 18;
const CENTER_RADIUS = 34;
const SEGMENT_DEGREES = 15;
const SEGMENT_GAP_DEGREES = 1.2;
/** The ring's L* and chroma, which sRGB can show at every hue. */
const RING_TONE = { L: 74, C: 29 };

/** Hue runs clockwise from the top. */
function getRingPoint(hueDegrees: number): { x: number; y: number } {
  const radians = (hueDegrees * Math.PI) / 180;
  return { x: RING_RADIUS * Math.sin(radians), y: -RING_RADIUS * Math.cos(radians) };
}

const SEGMENTS = Array.from({ length: 360 / SEGMENT_DEGREES }, (_, index) => {
  const h = index * SEGMENT_DEGREES;
  const halfSpan = (SEGMENT_DEGREES - SEGMENT_GAP_DEGREES) / 2;
  const [start, end] = [h - halfSpan, h + halfSpan].map(getRingPoint);
  return {
    path: `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end.x} ${end.y}`,
    hex: convertLabToHex(convertLchToLab({ ...RING_TONE, h })),
  };
});

interface HueWheelProps {
  readonly centerHex: string;
  /** Each is drawn on the ring, at its own hue. */
  readonly colors: readonly CatalogColor[];
}

export function HueWheel({ centerHex, colors }: HueWheelProps): ReactNode {
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={`Hue wheel with ${colors.map(({ name }) => name).join(', ')}`}
      style={styles.wheel}
    >
      <Svg width="100%" height="100%" viewBox="-112 -112 224 224">
        {SEGMENTS.map(({ path, hex }) => (
          <Path key={hex} d={path} fill="none" stroke={hex} strokeWidth={RING_WIDTH} />
        ))}
        {colors.map(({ id, lab, hex }) => {
          const { x, y } = getRingPoint(convertLabToLch(lab).h);
          return (
            <G key={id}>
              <Line x1={0} y1={0} x2={x} y2={y} stroke={COLORS.borderStrong} strokeWidth={1.5} />
              <Circle
                cx={x}
                cy={y}
                r={MARKER_RADIUS + 4}
                fill={COLORS.card}
                stroke={COLORS.swatchEdge}
              />
              <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={hex} />
            </G>
          );
        })}
        <Circle r={CENTER_RADIUS} fill={centerHex} stroke={COLORS.swatchEdge} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 196, height: 196, alignSelf: 'center' },
});
