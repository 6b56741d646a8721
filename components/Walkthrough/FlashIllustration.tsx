import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Halo } from '@/components/Walkthrough/Halo';
import { IllustrationCanvas } from '@/components/Walkthrough/IllustrationCanvas';
import { RaisedRect } from '@/components/Walkthrough/RaisedRect';
import { COLORS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { navy, terracotta, ivory, light, shadow } = ILLUSTRATION_COLORS;

/** At night, a phone's torch shows the true color of one spot on a dark wall. */
export function FlashIllustration(): ReactNode {
  return (
    <IllustrationCanvas>
      <Path d="M326 44a27 27 0 1 0 27 35 23 23 0 0 1-27-35z" fill={light} />
      <Circle cx={282} cy={56} r={2.5} fill={light} />
      <Circle cx={356} cy={118} r={2} fill={light} />
      <G transform="translate(146 200) rotate(-5)">
        <RaisedRect x={-106} y={-122} width={212} height={256} rx={22} fill={COLORS.card} />
        <Rect x={-100} y={-116} width={200} height={244} rx={17} fill={terracotta} />
        <Rect x={-100} y={-116} width={200} height={244} rx={17} fill={shadow} opacity={0.68} />
        <Circle r={86} fill={terracotta} opacity={0.3} />
      </G>
      <Path d="M290 190L167 140a64 64 0 0 1 8 117z" fill={light} opacity={0.3} />
      <Circle cx={146} cy={200} r={64} fill={terracotta} />
      <Rect
        x={116}
        y={170}
        width={60}
        height={60}
        rx={14}
        fill="none"
        stroke={COLORS.card}
        strokeWidth={3}
      />
      <G transform="translate(268 162) rotate(9)">
        <RaisedRect x={0} y={0} width={100} height={196} rx={21} fill={COLORS.card} />
        <Rect x={4} y={4} width={92} height={188} rx={17} fill={ivory} />
        <Rect x={11} y={11} width={62} height={32} rx={16} fill={navy} />
        <Circle cx={56} cy={27} r={10} fill={shadow} stroke={COLORS.placeholder} strokeWidth={2} />
        <Halo x={27} y={27} radius={26} />
        <Circle cx={27} cy={27} r={7} fill={light} />
        <Path d="M55 86l-22 31h15l-4 25 23-33H52z" fill={COLORS.accent} />
      </G>
    </IllustrationCanvas>
  );
}
