import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '@/constants/scan-colors';

const SHADOW_SPREADS = [1, 2.5, 4, 6, 8];

interface RaisedRectProps {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
  readonly rx: number;
  readonly fill: string;
}

/** A rounded rectangle over a soft shadow, built from layers because an SVG blur is slow to draw. */
export function RaisedRect(props: RaisedRectProps): ReactNode {
  const { x, y, width, height, rx } = props;
  return (
    <>
      {SHADOW_SPREADS.map((spread) => (
        <Rect
          key={spread}
          x={x - spread}
          y={y - spread + 4}
          width={width + 2 * spread}
          height={height + 2 * spread}
          rx={rx + spread}
          fill={ILLUSTRATION_COLORS.shadow}
          opacity={0.035}
        />
      ))}
      <Rect {...props} />
    </>
  );
}
