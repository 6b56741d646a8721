import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Halo } from '@/components/Walkthrough/Halo';
import { IllustrationCanvas } from '@/components/Walkthrough/IllustrationCanvas';
import { RaisedRect } from '@/components/Walkthrough/RaisedRect';
import { COLORS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { navy, sage, light } = ILLUSTRATION_COLORS;

/** A phone that has matched a wall, with a padlock for privacy. */
export function CameraIllustration(): ReactNode {
  return (
    <IllustrationCanvas>
      <Halo x={195} y={214} radius={166} />
      <G transform="translate(198 216) rotate(5)">
        <RaisedRect x={-76} y={-148} width={152} height={296} rx={30} fill={COLORS.card} />
        <Rect x={-70} y={-142} width={140} height={284} rx={24} fill={sage} />
        <Rect x={-20} y={-132} width={40} height={11} rx={5.5} fill={navy} />
        <Rect
          x={-35}
          y={-50}
          width={70}
          height={70}
          rx={16}
          fill="none"
          stroke={COLORS.card}
          strokeWidth={3.5}
        />
        <Circle cy={104} r={19} fill="none" stroke={COLORS.card} strokeWidth={2.5} />
        <Circle cy={104} r={14.5} fill={COLORS.card} />
      </G>
      <G transform="translate(30 252) rotate(-6)">
        <RaisedRect x={0} y={0} width={136} height={56} rx={15} fill={COLORS.card} />
        <Rect x={8} y={8} width={40} height={40} rx={10} fill={sage} />
        <Rect x={57} y={17} width={66} height={8} rx={4} fill={navy} />
        <Rect x={57} y={32} width={42} height={6} rx={3} fill={COLORS.borderStrong} />
      </G>
      <G transform="translate(292 122)">
        <RaisedRect x={-36} y={-36} width={72} height={72} rx={36} fill={light} />
        <Path d="M-8-4v-6a8 8 0 0 1 16 0v6" fill="none" stroke={COLORS.accent} strokeWidth={4} />
        <Rect x={-14} y={-5} width={28} height={23} rx={6} fill={COLORS.accent} />
        <Circle cy={6.5} r={3} fill={light} />
      </G>
    </IllustrationCanvas>
  );
}
