import type { IconName } from '@/components/Icon/Icon';
import type { LightState } from '@/types/measurement.types';

interface LightLabel {
  readonly icon: IconName;
  readonly label: string;
  readonly coaching: string;
}

export const LIGHT_LABELS: Record<LightState, LightLabel> = {
  good: { icon: 'sunny', label: 'Good light', coaching: 'Fill the square with one color' },
  warm: { icon: 'bulb', label: 'Warm', coaching: 'Find daylight, or capture to use flash' },
  dim: { icon: 'moon', label: 'Dim', coaching: 'Add light, or capture to use flash' },
  shadow: { icon: 'partly-sunny', label: 'Shadow', coaching: 'Step aside to clear the shadow' },
};
