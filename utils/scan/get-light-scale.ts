import {
  DIM_THRESHOLD_LUX,
  SHADOW_THRESHOLD_SPREAD,
  WARM_THRESHOLD_KELVIN,
} from '@/constants/measurement';
import type { LightMetrics } from '@/types/measurement.types';
import type { RefusedLightState } from '@/types/scan.types';
import { clampValue } from '@/utils/math/clamp-value';

const SCALES = {
  warm: { metric: 'cctKelvin', worst: 2000, threshold: WARM_THRESHOLD_KELVIN, best: 7000 },
  dim: { metric: 'illuminanceLux', worst: 0, threshold: DIM_THRESHOLD_LUX, best: 150 },
  shadow: { metric: 'spread', worst: 1.2, threshold: SHADOW_THRESHOLD_SPREAD, best: 0 },
} as const;

/** Positions run from 0, the worst light on the scale, to 1, the best. */
interface LightScale {
  readonly label: string;
  readonly position: number;
  readonly thresholdPosition: number;
}

/** Locates the metric that caused a refusal on its drawn scale. */
export function getLightScale(lightState: RefusedLightState, metrics: LightMetrics): LightScale {
  const { metric, worst, threshold, best } = SCALES[lightState];
  const getPosition = (value: number): number => clampValue((value - worst) / (best - worst), 0, 1);
  return {
    label: formatMetric(lightState, metrics[metric]),
    position: getPosition(metrics[metric]),
    thresholdPosition: getPosition(threshold),
  };
}

function formatMetric(lightState: RefusedLightState, value: number): string {
  switch (lightState) {
    case 'warm':
      return `About ${Math.round(value / 100) * 100} K`;
    case 'dim':
      return value < 1 ? 'Almost no light' : `About ${Math.floor(value)} lux`;
    case 'shadow':
      return `Brightness varies by ${Math.ceil(value * 100)}%`;
  }
}
