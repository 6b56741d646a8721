import type { IconName } from '@/components/Icon/Icon';
import type { LightState } from '@/types/measurement.types';

interface LightLabel {
  readonly icon: IconName;
  readonly label: string;
  readonly coaching: string;
}

export const LIGHT_LABELS: Record<LightState, LightLabel> = {
  good: { icon: 'sunny', label: 'Good light', coaching: 'Fill the square with one color' },
  warm: { icon: 'bulb', label: 'Warm', coaching: 'Turn off lamps and let daylight in' },
  dim: { icon: 'moon', label: 'Dim', coaching: 'Open the curtains or add light' },
  shadow: { icon: 'partly-sunny', label: 'Shadow', coaching: 'Step aside to clear the shadow' },
};
