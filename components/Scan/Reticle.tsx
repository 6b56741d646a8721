import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/design';
import { OUTLINE_SHADOW } from '@/constants/scan-colors';
import type { Rect } from '@/types/image.types';

const CORNER_RADIUS_RATIO = 0.2;
/** The least that gives white text a contrast of 4.5:1 over white paper. */
const SURROUND_OPACITY = 0.6;

interface ReticleProps {
  /** A square at the center of the parent. */
  readonly rect: Rect;
  readonly isSurroundDimmed: boolean;
}

/** Outlines the square that the camera samples. */
export function Reticle({
  rect: { x, y, width: side },
  isSurroundDimmed,
}: ReticleProps): ReactNode {
  const radius = CORNER_RADIUS_RATIO * side;
  const edge = side - 2 * radius;
  const drawCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  const parentPath = `M0 0H${2 * x + side}V${2 * y + side}H0z`;
  const holePath = [
    `M${x + radius} ${y}`,
    `h${edge}${drawCorner(1, 1)}`,
    `v${edge}${drawCorner(-1, 1)}`,
    `h${-edge}${drawCorner(-1, -1)}`,
    `v${-edge}${drawCorner(1, -1)}z`,
  ].join('');

  return (
    <>
      {isSurroundDimmed && (
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={parentPath + holePath}
            fillRule="evenodd"
            fill={COLORS.text}
            opacity={SURROUND_OPACITY}
          />
        </Svg>
      )}
      <View
        style={[
          styles.outline,
          { left: x, top: y, width: side, height: side, borderRadius: radius },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: COLORS.onDark,
    boxShadow: OUTLINE_SHADOW,
  },
});
