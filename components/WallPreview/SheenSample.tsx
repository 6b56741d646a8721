import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Swatch } from '@/components/Paint/Swatch';
import { COLORS } from '@/constants/design';
import type { PaintMaterial } from '@/types/wall-preview.types';

/** A sphere of the paint, whose highlight is smaller and brighter the lower the roughness. */
export function SheenSample({ material }: { readonly material: PaintMaterial }): ReactNode {
  const gradientId = useId();
  const smoothness = 1 - material.roughness;
  return (
    <Swatch hex={material.hex} size={24}>
      <Svg width="100%" height="100%" viewBox="0 0 24 24">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={8.5}
            cy={8}
            r={3 + 14 * material.roughness}
          >
            <Stop
              offset={0.6 * smoothness ** 2}
              stopColor={COLORS.onDark}
              stopOpacity={1.15 * smoothness}
            />
            <Stop offset={1} stopColor={COLORS.onDark} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={12} cy={12} r={12} fill={`url(#${gradientId})`} />
      </Svg>
    </Swatch>
  );
}
