import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { COLORS } from '@/constants/design';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = COLORS.text }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
