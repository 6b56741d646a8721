import type { ReactNode } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { Halo } from '@/components/Walkthrough/Halo';
import { IllustrationCanvas } from '@/components/Walkthrough/IllustrationCanvas';
import { RaisedRect } from '@/components/Walkthrough/RaisedRect';
import { COLORS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { navy, terracotta, khaki, sage, ivory, light } = ILLUSTRATION_COLORS;
const CHIP_COLORS = [navy, terracotta, khaki, sage, ivory];

/** A fan of paint chips under the sun. */
export function LightIllustration(): ReactNode {
  return (
    <IllustrationCanvas>
      <Halo x={296} y={96} radius={92} />
      <Circle cx={296} cy={96} r={32} fill={light} />
      {CHIP_COLORS.map((color, index) => (
        <G key={color} transform={`translate(197 326) rotate(${-44 + 20.5 * index})`}>
          <RaisedRect x={-40} y={-214} width={80} height={248} rx={15} fill={COLORS.card} />
          <Rect x={-35} y={-209} width={70} height={166} rx={11} fill={color} />
          <Rect x={-25} y={-32} width={46} height={6} rx={3} fill={COLORS.border} />
        </G>
      ))}
      <Circle cx={197} cy={326} r={6} fill={COLORS.borderStrong} />
    </IllustrationCanvas>
  );
}
