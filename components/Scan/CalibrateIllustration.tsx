import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { COLORS, FONTS } from '@/constants/design';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const { sage, skin, skinShade, shadow, navy } = ILLUSTRATION_COLORS;

/** A hand holds paper on a wall, and a phone aims at it from `distance`. */
export function CalibrateIllustration({ distance }: { readonly distance: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 340 160"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Rect x={-400} y={-100} width={550} height={360} fill={sage} />
      <Rect x={146} y={-100} width={6} height={360} fill={navy} opacity={0.22} />
      <G transform="translate(40 20) skewY(7)">
        <Rect x={4} y={5} width={78} height={92} rx={3} fill={shadow} opacity={0.18} />
        <Rect x={2} y={2} width={78} height={92} rx={3} fill={COLORS.border} />
        <Rect width={78} height={91} rx={3} fill={COLORS.card} />
        <Rect
          x={22}
          y={20}
          width={42}
          height={46}
          rx={10}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={2.5}
        />
      </G>
      <G transform="translate(30 128) rotate(34)">
        <Rect x={-13} y={10} width={28} height={120} rx={8} fill={skinShade} />
        <Path
          d="M-13-4v-16M-4-4v-25M5-4v-29M14-4v-25M12 14l16-16"
          stroke={skin}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Path d="M-17-8h35v16a17.5 17.5 0 0 1-35 0z" fill={skin} />
        <Rect x={-17} y={28} width={36} height={160} rx={4} fill={navy} />
      </G>
      <Path d="M262 52L104 50v42z" fill={COLORS.accent} opacity={0.13} />
      <G transform="translate(254 22) rotate(7)">
        <Rect width={58} height={112} rx={13} fill={COLORS.text} />
        <Rect x={3.5} y={3.5} width={51} height={105} rx={10} fill={sage} />
        <Rect x={8} y={30} width={42} height={48} rx={2} fill={COLORS.card} />
        <Rect
          x={17}
          y={42}
          width={24}
          height={24}
          rx={6}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={2}
        />
        <Rect x={21} y={8} width={16} height={4.5} rx={2.25} fill={COLORS.text} />
      </G>
      <Path
        d="M160 122h72M165 117l-5 5 5 5M227 117l5 5-5 5"
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text
        x={196}
        y={111}
        fill={COLORS.accent}
        fontFamily={FONTS.semibold}
        fontSize={15}
        textAnchor="middle"
      >
        {distance}
      </Text>
    </Svg>
  );
}
