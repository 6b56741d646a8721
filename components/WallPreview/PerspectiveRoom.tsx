import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { PERSPECTIVE_MATERIALS as MATERIALS } from '@/constants/wall-illustration';
import type { PaintMaterial } from '@/types/wall-preview.types';

/** A room corner whose two walls take the paint and its sheen. It covers its parent. */
export function PerspectiveRoom({ material }: { readonly material: PaintMaterial }): ReactNode {
  const shadeId = useId();
  const glossId = useId();
  const glossWidth = 36 + 110 * material.roughness;
  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 440" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={shadeId} x1={0} y1={0.2} x2={1} y2={0.7}>
            <Stop offset={0} stopColor={MATERIALS.shadow} stopOpacity={0.06} />
            <Stop offset={0.3} stopColor={MATERIALS.shadow} stopOpacity={0} />
            <Stop offset={1} stopColor={MATERIALS.shadow} stopOpacity={0.14} />
          </LinearGradient>
          <RadialGradient id={glossId}>
            <Stop offset={0} stopColor={MATERIALS.highlight} stopOpacity={1} />
            <Stop offset={0.3} stopColor={MATERIALS.highlight} stopOpacity={0.75} />
            <Stop offset={0.7} stopColor={MATERIALS.highlight} stopOpacity={0.17} />
            <Stop offset={1} stopColor={MATERIALS.highlight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={360} height={440} fill={material.hex} />
        <Rect x={112} width={248} height={440} fill={`url(#${shadeId})`} />
        <Ellipse
          cx={166}
          cy={186}
          rx={glossWidth}
          ry={135}
          fill={`url(#${glossId})`}
          opacity={material.glossOpacity}
        />
        <Rect width={112} height={440} fill={material.hex} />
        <Rect width={112} height={440} fill={MATERIALS.shadow} opacity={0.17} />
        <Architecture />
        <Furniture />
      </Svg>
    </View>
  );
}

function Architecture(): ReactNode {
  return (
    <>
      <Path d="M0 0H360V70H112L0 18Z" fill={MATERIALS.ceiling} />
      <Path d="M0 16 112 68H360V75H112L0 26Z" fill={MATERIALS.trim} />
      <Path d="M0 345 112 304H360V320H112L0 366Z" fill={MATERIALS.trim} />
      <Path d="M0 361 112 315H360V440H0Z" fill={MATERIALS.floor} />
      <Path
        d="M160 315 0 394M208 315 0 441M256 315 100 440M304 315 198 440M352 315 296 440"
        stroke={MATERIALS.wood}
        opacity={0.2}
      />
      <Path d="M16 92 90 114V248L16 262Z" fill={MATERIALS.trim} />
      <Path
        d="M23 102 53 110V175L23 174ZM58 111 85 119V177L58 175ZM23 179 53 180V247L23 252ZM58 180 85 181V242L58 246Z"
        fill={MATERIALS.sky}
      />
    </>
  );
}

function Furniture(): ReactNode {
  return (
    <>
      <Rect x={226} y={131} width={66} height={80} fill={MATERIALS.shadow} opacity={0.14} />
      <Rect
        x={224}
        y={129}
        width={63}
        height={77}
        fill={MATERIALS.trim}
        stroke={MATERIALS.wood}
        strokeWidth={3}
      />
      <Ellipse cx={264} cy={154} rx={9} ry={9} fill={MATERIALS.brass} />
      <Path d="M235 194V184Q246 162 258 180T276 178V194Z" fill={MATERIALS.leafLight} />
      <Path d="M150 358H352L332 412H70Z" fill={MATERIALS.ceiling} />
      <Ellipse cx={250} cy={340} rx={96} ry={8} fill={MATERIALS.shadow} opacity={0.16} />
      <Path
        d="M180 322 177 340M318 322 321 340"
        stroke={MATERIALS.wood}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={172} y={244} width={154} height={70} rx={14} fill={MATERIALS.fabricShade} />
      <Rect x={188} y={259} width={36} height={34} rx={8} fill={MATERIALS.brass} />
      <Rect x={170} y={306} width={158} height={20} rx={6} fill={MATERIALS.fabricShade} />
      <Rect x={180} y={289} width={68} height={21} rx={7} fill={MATERIALS.fabric} />
      <Rect x={250} y={289} width={68} height={21} rx={7} fill={MATERIALS.fabric} />
      <Rect x={159} y={272} width={20} height={54} rx={9} fill={MATERIALS.fabric} />
      <Rect x={319} y={272} width={20} height={54} rx={9} fill={MATERIALS.fabric} />
      <Ellipse cx={119} cy={339} rx={20} ry={4} fill={MATERIALS.shadow} opacity={0.16} />
      <Path
        d="M116 310Q96 268 116 232Q134 268 116 310ZM116 312Q88 304 80 276Q108 280 116 312Z"
        fill={MATERIALS.leaf}
      />
      <Path
        d="M116 312Q118 272 146 256Q146 292 116 312ZM116 312Q92 284 94 250Q118 274 116 312Z"
        fill={MATERIALS.leafLight}
      />
      <Path d="M100 307H132L128 339H104Z" fill={MATERIALS.trim} />
    </>
  );
}
