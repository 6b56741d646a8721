import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

interface HaloProps {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

export function Halo({ x, y, radius }: HaloProps): ReactNode {
  return (
    <G fill={ILLUSTRATION_COLORS.light}>
      <Circle cx={x} cy={y} r={radius} opacity={0.1} />
      <Circle cx={x} cy={y} r={0.62 * radius} opacity={0.14} />
    </G>
  );
}
