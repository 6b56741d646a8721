import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS, HEADER_GRADIENT } from '@/constants/design';

const [DEEP_TEAL, , BRIGHT_TEAL] = HEADER_GRADIENT;
const MEASURED_CORNERS = [
  [66, 58],
  [170, 20],
  [170, 112],
  [66, 150],
];

/** The corner of a room, with one wall measured and a phone tracing the next. */
export function RoomScanIllustration(): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: 340 / 210, backgroundColor: DEEP_TEAL }}>
      <Svg width="100%" height="100%" viewBox="0 0 340 210">
        <Path d="M66 150 170 112 274 150 170 192Z" fill={COLORS.onDark} fillOpacity={0.08} />
        <G stroke={COLORS.onDark} strokeWidth={1.6} strokeLinejoin="round" strokeLinecap="round">
          <Path
            d="M170 20 274 58V150L170 112Z"
            fill={COLORS.accent}
            strokeOpacity={0.6}
            strokeDasharray="2 6"
          />
          <Path d="M66 58 170 20V112L66 150Z" fill={BRIGHT_TEAL} />
          <Path d="M92 140.5V74L122 63V129.5Z" fill={DEEP_TEAL} />
          <Path d="M200 52 246 69V105L200 88ZM223 60.5V96.5" fill={DEEP_TEAL} />
          <Path d="M170 20 256 51.4M170 112 256 143.4" fill="none" />
        </G>
        <Path d="M176 146 256 51.4V143.4Z" fill={COLORS.successOnDark} fillOpacity={0.24} />
        <Path
          d="M256 51.4V143.4"
          stroke={COLORS.successOnDark}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {MEASURED_CORNERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={3.5} fill={COLORS.onDark} />
        ))}
        <Rect x={154} y={134} width={32} height={58} rx={7} fill={COLORS.onDark} />
        <Rect x={157} y={137} width={26} height={52} rx={4.5} fill={COLORS.text} />
        <Path
          d="M161 158 170 154 179 158M170 154V168M161 172 170 168 179 172"
          fill="none"
          stroke={COLORS.successOnDark}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
