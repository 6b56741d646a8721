import { FIXED_WHITE_BALANCE_KELVIN } from '@/constants/measurement';
import type { MeterSample } from '@/types/camera.types';
import type {
  AmbientCalibration,
  LightMetrics,
  LightState,
  MeterState,
} from '@/types/measurement.types';
import { classifyLight } from '@/utils/measurement/classify-light';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { estimateLightFromCard, estimateLuxWithoutCard } from '@/utils/measurement/estimate-light';
import {
  averageCells,
  calculateLuminance,
  calculateMeanXyz,
  calculateSpread,
} from '@/utils/measurement/grid-statistics';
import { hasRepeatingEdges } from '@/utils/measurement/has-repeating-edges';
import { replaceOutliers } from '@/utils/measurement/replace-outliers';

/** The factors by which a metric must pass its threshold to change the displayed state. */
const ILLUMINANCE_HYSTERESIS = 1.15;
const SPREAD_HYSTERESIS = 1.15;
const CCT_HYSTERESIS = 1.04;

/**
 * Advances the live meter by one sample; `state` is null before the first. The displayed state
 * changes on the second consecutive sample that is clearly past a threshold. Pass null again when
 * `ambientCalibration` changes, so that the new reference shows at once.
 */
export function reduceMeter(
  state: MeterState | null,
  sample: MeterSample,
  ambientCalibration: AmbientCalibration | null,
): MeterState {
  const metrics = estimateSampleLight(sample, ambientCalibration);
  if (!state) return { lightState: classifyLight(metrics), isChangePending: false };

  const lightState = classifyLight(biasMetrics(metrics, state.lightState));
  if (lightState === state.lightState || state.isChangePending) {
    return { lightState, isChangePending: false };
  }
  return { lightState: state.lightState, isChangePending: true };
}

function estimateSampleLight(sample: MeterSample, card: AmbientCalibration | null): LightMetrics {
  const grid = replaceOutliers(convertFrameToRadiance(sample.frame));
  const cellLuminances = averageCells(grid).map(calculateLuminance);
  const spread = hasRepeatingEdges(grid) ? 0 : calculateSpread(cellLuminances);
  if (card) return estimateLightFromCard(card.ambient, spread);
  return {
    // Without the camera's estimate, only a capture can detect warm light.
    cctKelvin: sample.whiteBalanceKelvin ?? FIXED_WHITE_BALANCE_KELVIN,
    illuminanceLux: estimateLuxWithoutCard(calculateMeanXyz(grid)),
    spread,
  };
}

/** Shifts each metric toward the side of its threshold that keeps `displayedState`. */
function biasMetrics(metrics: LightMetrics, displayedState: LightState): LightMetrics {
  const getExponent = (lightState: LightState): number => (lightState === displayedState ? 1 : -1);
  return {
    illuminanceLux: metrics.illuminanceLux / ILLUMINANCE_HYSTERESIS ** getExponent('dim'),
    spread: metrics.spread * SPREAD_HYSTERESIS ** getExponent('shadow'),
    cctKelvin: metrics.cctKelvin / CCT_HYSTERESIS ** getExponent('warm'),
  };
}
