import {
  DIM_THRESHOLD_LUX,
  SHADOW_THRESHOLD_SPREAD,
  WARM_THRESHOLD_KELVIN,
} from '@/constants/measurement';
import type { LightMetrics, LightState } from '@/types/measurement.types';

/** Dim comes first, because sensor noise in dim light inflates `spread`. */
export function classifyLight({ illuminanceLux, spread, cctKelvin }: LightMetrics): LightState {
  if (illuminanceLux < DIM_THRESHOLD_LUX) return 'dim';
  if (spread > SHADOW_THRESHOLD_SPREAD) return 'shadow';
  if (cctKelvin < WARM_THRESHOLD_KELVIN) return 'warm';
  return 'good';
}
