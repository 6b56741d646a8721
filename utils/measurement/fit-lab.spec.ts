import { D65_WHITE } from '@/constants/color-spaces';
import { BAND_WAVELENGTHS, D65_OBSERVER, SENSOR_SENSITIVITIES } from '@/constants/spectral-model';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { applyLight, integrateSpectrum } from '@/utils/color/spectrum-math';
import { estimateLightSpectrum } from '@/utils/measurement/estimate-light-spectrum';
import { fitLab } from '@/utils/measurement/fit-lab';
import { createColorErrors } from '@/utils/measurement/sensor-color';

const LIGHTS = { daylight: [1, 1, 1], bulb: [1.6, 1, 0.6], led: [0.9, 1, 0.84] };
/** A pigment that absorbs below 560 nm. */
const ORANGE = BAND_WAVELENGTHS.map((nm) => 0.05 + 0.7 / (1 + Math.exp((560 - nm) / 18)));
const ORANGE_LAB = convertXyzToLab(
  integrateSpectrum(ORANGE, D65_OBSERVER).map((value, index) => value * D65_WHITE[index]),
);

function createGray(reflectance) {
  return BAND_WAVELENGTHS.map(() => reflectance);
}

function createSample(reflectance, light = 'daylight', error = 0.02) {
  const sensitivities = applyLight(SENSOR_SENSITIVITIES, estimateLightSpectrum(LIGHTS[light]));
  return {
    sensitivities,
    logRgb: integrateSpectrum(reflectance, sensitivities).map(Math.log),
    errors: [[error, error, error], ...createColorErrors(error)],
  };
}

describe('fitLab', () => {
  it.each(Object.keys(LIGHTS))('keeps gray neutral under %s', (light) => {
    const actual = fitLab([createSample(createGray(0.184), light)]);

    expect(calculateDeltaE(actual, { L: 50, a: 0, b: 0 })).toBeLessThan(0.1);
  });

  it.each(Object.keys(LIGHTS))('recovers a vivid orange under %s within ΔE 2', (light) => {
    expect(calculateDeltaE(fitLab([createSample(ORANGE, light)]), ORANGE_LAB)).toBeLessThan(2);
  });

  it('follows the more precise of two samples', () => {
    const samples = [createSample(createGray(0.184)), createSample(createGray(0.3), 'led', 0.5)];

    expect(fitLab(samples).L).toBeCloseTo(50, 0);
  });

  it('limits a sample brighter than white to the lightness of the whitest paint', () => {
    expect(fitLab([createSample(createGray(1.1))]).L).toBeCloseTo(97.6, 1);
  });
});
