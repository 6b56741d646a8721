import type { ReactNode } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { navy, terracotta, khaki, sage, ivory } = ILLUSTRATION_COLORS;
const CHIP_HEXES = [navy, terracotta, khaki, sage, ivory];
const FIRST_ANGLE_DEGREES = -42;
const ANGLE_STEP_DEGREES = 20;

/** A small fan deck of paint chips. */
export function ChipFan(): ReactNode {
  return (
    <Svg aria-hidden width={88} height={66} viewBox="0 0 96 72">
      {CHIP_HEXES.map((hex, index) => (
        <G
          key={hex}
          transform={`rotate(${FIRST_ANGLE_DEGREES + index * ANGLE_STEP_DEGREES} 48 58)`}
        >
          <Rect
            x={37}
            y={2}
            width={22}
            height={64}
            rx={5}
            fill={COLORS.card}
            stroke={COLORS.borderStrong}
            strokeWidth={0.75}
          />
          <Rect x={39} y={4} width={18} height={44} rx={3.5} fill={hex} />
        </G>
      ))}
      <Circle cx={48} cy={58} r={2} fill={COLORS.borderStrong} />
    </Svg>
  );
}
