import type { Sensitivities, Spectrum, Vector3 } from '@/types/color.types';

export function multiplySpectra(first: Spectrum, second: Spectrum): Spectrum {
  return first.map((value, band) => value * second[band]);
}

/** The response of each channel to `spectrum`. */
export function integrateSpectrum(spectrum: Spectrum, sensitivities: Sensitivities): Vector3 {
  const [first, second, third] = sensitivities.map((sensitivity) =>
    sensitivity.reduce((sum, value, band) => sum + value * spectrum[band], 0),
  );
  return [first, second, third];
}

/** The sensitivities to a reflectance under `light`, scaled so that a perfect white gives `white`. */
export function applyLight(
  sensitivities: Sensitivities,
  light: Spectrum,
  white: Vector3 = [1, 1, 1],
): Sensitivities {
  const response = integrateSpectrum(light, sensitivities);
  const [first, second, third] = sensitivities.map((sensitivity, channel) =>
    sensitivity.map((value, band) => (value * light[band] * white[channel]) / response[channel]),
  );
  return [first, second, third];
}
