import { BAND_WAVELENGTHS } from '@/constants/spectral-model';
import { estimateLightSpectrum } from '@/utils/measurement/estimate-light-spectrum';

const BULB = [1.6, 1, 0.6];
const LED = [0.9, 1, 0.84];

function getRelativePower(lightRgb, wavelength) {
  const spectrum = estimateLightSpectrum(lightRgb);
  return spectrum[BAND_WAVELENGTHS.indexOf(wavelength)] / spectrum[BAND_WAVELENGTHS.indexOf(560)];
}

describe('estimateLightSpectrum', () => {
  it('gives a bulb over three times as much red as blue', () => {
    expect(getRelativePower(BULB, 620) / getRelativePower(BULB, 440)).toBeGreaterThan(3);
  });

  it.each([480, 680])('gives a green-tinted light the gap of an LED at %d nm', (wavelength) => {
    expect(getRelativePower(LED, wavelength)).toBeLessThan(0.5);
  });

  it('does not extrapolate past the range of real lamps', () => {
    expect(estimateLightSpectrum([3, 1, 0.1])).toEqual(estimateLightSpectrum([2, 1, 0.2]));
  });
});
