import { METAMERISM_THRESHOLD_DELTA_E, PREVIEW_LIGHTS } from '@/constants/preview-lights';
import type { Lab } from '@/types/color.types';
import type { LightAppearance, LightPreview, PreviewLight } from '@/types/light-preview.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertLabToHex } from '@/utils/color/convert-hex';
import { predictAppearance } from '@/utils/light-preview/predict-appearance';
import { predictShiftedLab } from '@/utils/light-preview/predict-shifted-lab';

/** Lab values carry no spectrum, so the absence of a warning does not rule metamerism out. */
export function createLightPreview(paintLab: Lab, scanLab?: Lab): LightPreview {
  const appearances = PREVIEW_LIGHTS.map((light) => createAppearance(light, paintLab, scanLab));
  const matchDeltaEs = appearances.map(({ scan }) => scan?.deltaE ?? 0);
  const matchRange = Math.max(...matchDeltaEs) - Math.min(...matchDeltaEs);
  return {
    appearances,
    hasMatchWarning: matchRange > METAMERISM_THRESHOLD_DELTA_E,
    hasShiftWarning: appearances.some(
      ({ shiftDeltaE }) => shiftDeltaE > METAMERISM_THRESHOLD_DELTA_E,
    ),
  };
}

function createAppearance(light: PreviewLight, paintLab: Lab, scanLab?: Lab): LightAppearance {
  const litPaintLab = predictAppearance(paintLab, light);
  const litScanLab = scanLab && predictAppearance(scanLab, light);
  return {
    light,
    paintHex: convertLabToHex(litPaintLab),
    shiftDeltaE: calculateDeltaE(paintLab, predictShiftedLab(paintLab, light)),
    scan: litScanLab && {
      hex: convertLabToHex(litScanLab),
      deltaE: calculateDeltaE(litScanLab, litPaintLab),
    },
  };
}
