import { D65_WHITE } from '@/constants/color-spaces';
import type { Lab } from '@/types/color.types';
import type { PreviewLight } from '@/types/light-preview.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { convertLabToXyz, convertXyzToLab } from '@/utils/color/convert-lab';
import { predictShiftedLab } from '@/utils/light-preview/predict-shifted-lab';

/**
 * The share of a light's own a* and b* that remains after adaptation. These are display choices,
 * not measurements: with equal shares, white under 2700 K renders as peach instead of cream.
 */
const RESIDUAL_A_SHARE = 0.05;
const RESIDUAL_B_SHARE = 0.15;

/** The color of `lab` under `light` to a partly adapted eye, for display on a D65 screen. */
export function predictAppearance(lab: Lab, light: PreviewLight): Lab {
  const { L, a, b } = convertXyzToLab(convertKelvinToXyz(light.kelvin));
  const residualWhite = convertLabToXyz({ L, a: RESIDUAL_A_SHARE * a, b: RESIDUAL_B_SHARE * b });
  const shiftedXyz = convertLabToXyz(predictShiftedLab(lab, light));
  return convertXyzToLab(adaptXyz(shiftedXyz, D65_WHITE, residualWhite));
}
