import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Halo } from '@/components/Walkthrough/Halo';
import { IllustrationCanvas } from '@/components/Walkthrough/IllustrationCanvas';
import { RaisedRect } from '@/components/Walkthrough/RaisedRect';
import { COLORS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { terracotta, khaki, sage, light } = ILLUSTRATION_COLORS;
const SAMPLES = [
  { color: khaki, transform: 'translate(98 178) rotate(-10) scale(0.84)' },
  { color: terracotta, transform: 'translate(294 168) rotate(9) scale(0.84)' },
  { color: sage, transform: 'translate(195 246) rotate(-2) scale(1.06)' },
];

/** Three samples taped to a wall, one of them chosen. */
export function SwatchIllustration(): ReactNode {
  return (
    <IllustrationCanvas>
      <Halo x={195} y={214} radius={166} />
      {SAMPLES.map(({ color, transform }) => (
        <G key={color} transform={transform}>
          <RaisedRect x={-76} y={-96} width={152} height={192} rx={15} fill={COLORS.card} />
          <Rect x={-70} y={-90} width={140} height={136} rx={10} fill={color} />
          <Rect x={-60} y={59} width={76} height={8} rx={4} fill={COLORS.borderStrong} />
          <Rect x={-60} y={74} width={48} height={6} rx={3} fill={COLORS.border} />
          <Path d="M-30-110l61 3-3 6 2 6-3 6 2 6-61-3 3-6-2-6 3-6z" fill={light} opacity={0.92} />
        </G>
      ))}
      <Circle
        cx={274}
        cy={330}
        r={27}
        fill={COLORS.successOnDark}
        stroke={COLORS.card}
        strokeWidth={5}
      />
      <Path
        d="M263 331l8 8 15-17"
        fill="none"
        stroke={COLORS.success}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationCanvas>
  );
}
