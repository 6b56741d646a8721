import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/design';
import { LANDSCAPE_COLORS } from '@/constants/photo-illustration';

const { sky, sun, mesa, hill, ridge } = LANDSCAPE_COLORS;
const PALETTES = [
  [hill, sun, ridge],
  [mesa, sky, sun],
  [ridge, hill, mesa],
];

/** The same palettes on a phone and in a file. */
export function BackupIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox="0 0 280 150">
        <Rect x={34} y={17} width={66} height={116} rx={13} fill={COLORS.text} />
        <Rect x={37} y={20} width={60} height={110} rx={10} fill={COLORS.card} />
        <Rect x={58} y={24} width={18} height={5} rx={2.5} fill={COLORS.text} />
        <PaletteRows x={44.5} y={42} />
        <Path
          d="M120 66H154M148 60L154 66 148 72M154 86H120M126 80L120 86 126 92"
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M181 23H231L249 41V120Q249 127 242 127H181Q174 127 174 120V30Q174 23 181 23ZM249 41H236Q231 41 231 36V23"
          fill={COLORS.card}
          stroke={COLORS.borderStrong}
          strokeLinejoin="round"
        />
        <PaletteRows x={189} y={48} />
      </Svg>
    </View>
  );
}

function PaletteRows({ x, y }: { readonly x: number; readonly y: number }): ReactNode {
  return PALETTES.map((hexes, rowIndex) => (
    <G key={rowIndex} transform={`translate(${x} ${y + rowIndex * 25})`}>
      {hexes.map((hex, index) => (
        <Rect key={hex} x={index * 15} width={15} height={14} fill={hex} />
      ))}
      <Rect y={17} width={26} height={2.5} rx={1.25} fill={COLORS.border} />
    </G>
  ));
}

const styles = StyleSheet.create({
  canvas: { aspectRatio: 2.2, backgroundColor: COLORS.accentTint },
});
