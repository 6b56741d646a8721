import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { RADII, TONES, type Tone } from '@/constants/design';

interface IconCircleProps {
  readonly icon: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

export function IconCircle({ icon, size = 38, tone = 'accent' }: IconCircleProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
