import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ROOM_MATERIALS } from '@/constants/room-illustration';

const { floor, wood, brass, leaf, leafLight, shadow, highlight } = ROOM_MATERIALS;

interface RoomIllustrationProps {
  /** In the order of `PALETTE_ROLES`. */
  readonly hexes: readonly string[];
  /** The drawing is 2:1, and is cropped around its center to fill another ratio. */
  readonly aspectRatio?: number;
}

/** A room painted in a palette, with each color in about the proportion that its role takes. */
export function RoomIllustration({ hexes, aspectRatio = 2 }: RoomIllustrationProps): ReactNode {
  const [main, neutral, trim, firstAccent, secondAccent] = hexes;
  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={{ aspectRatio }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={180} fill={main} />
        <Rect y={146} width={360} height={11} fill={trim} />
        <Rect y={156} width={360} height={24} fill={floor} />
        <Path d="M150 160h164l20 15H130z" fill={neutral} />

        {/* Archway */}
        <G>
          <Path d="M36 156V66a44 44 0 0 1 88 0v90z" fill={trim} />
          <Path d="M43 156V66a37 37 0 0 1 74 0v90z" fill={neutral} />
          <Rect x={43} y={137} width={74} height={8} fill={trim} />
          <Rect x={43} y={144} width={74} height={13} fill={floor} />
          <Path
            d="M43 156V66a37 37 0 0 1 40-37 37 37 0 0 0-35 37v90z"
            fill={shadow}
            opacity={0.08}
          />
        </G>

        {/* Cabinet */}
        <G>
          <Path d="M63 138v10M101 138v10" stroke={wood} strokeWidth={2.5} strokeLinecap="round" />
          <Rect x={57} y={104} width={50} height={36} rx={3} fill={secondAccent} />
          <Path d="M82 107v30" stroke={shadow} opacity={0.25} />
          <Circle cx={78} cy={121} r={1.4} fill={brass} />
          <Circle cx={86} cy={121} r={1.4} fill={brass} />
          <Path
            d="M82 88c-9-3-14-11-13-21 9 3 13 11 13 21zM82 88c1-10 6-16 15-17 0 9-6 15-15 17z"
            fill={leaf}
          />
          <Path d="M82 88c-6-10-5-22 2-31 5 10 4 21-2 31z" fill={leafLight} />
          <Path d="M79 86h6v4c7 4 5 11 2 14H77c-3-3-5-10 2-14z" fill={firstAccent} />
        </G>

        {/* Picture */}
        <G>
          <Rect x={196} y={30} width={70} height={52} fill={shadow} opacity={0.12} />
          <Rect x={195} y={28} width={70} height={52} fill={trim} />
          <Rect x={201} y={34} width={58} height={40} fill={neutral} />
          <Circle cx={243} cy={48} r={7.5} fill={secondAccent} />
          <Path d="M222 74c11-14 25-16 37-11v11z" fill={main} />
          <Path d="M201 74V55c15-7 30 3 41 19z" fill={firstAccent} />
        </G>

        {/* Sofa */}
        <G>
          <Ellipse cx={230} cy={165} rx={72} ry={3.5} fill={shadow} opacity={0.13} />
          <Path
            d="M176 150l-3 14M284 150l3 14"
            stroke={wood}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
          <Rect x={168} y={99} width={124} height={46} rx={13} fill={firstAccent} />
          <Rect x={168} y={99} width={124} height={46} rx={13} fill={shadow} opacity={0.1} />
          <Path d="M230 101v30" stroke={shadow} opacity={0.14} />
          <Rect
            x={182}
            y={108}
            width={25}
            height={25}
            rx={6}
            fill={secondAccent}
            transform="rotate(-9 194 120)"
          />
          <Rect
            x={254}
            y={110}
            width={24}
            height={23}
            rx={6}
            fill={trim}
            transform="rotate(9 266 121)"
          />
          <Path
            d="M160 124a8 8 0 0 1 16 0v7h108v-7a8 8 0 0 1 16 0v20a9 9 0 0 1-9 9H169a9 9 0 0 1-9-9z"
            fill={firstAccent}
          />
          <Path d="M177 143h106M230 131v12" stroke={shadow} opacity={0.14} />
        </G>

        {/* Pendant */}
        <G>
          <Path d="M322 0v40" stroke={brass} strokeWidth={1.5} />
          <Circle cx={322} cy={57} r={4.5} fill={highlight} />
          <Path d="M304 56a18 18 0 0 1 36 0z" fill={secondAccent} />
        </G>
      </Svg>
    </View>
  );
}
