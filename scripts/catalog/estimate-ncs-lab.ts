import type { Lab } from '@/types/color.types';

/** A regression on a reseller's NCS chart (held-out median ΔE 1.9), one coefficient per term. */
// prettier-ignore
const COEFFICIENTS = {
  L: [97.0, -78.0, -10.4, -21.7,   6.8, -6.8,  7.1,  1.4, -43.2,  12.9,  -2.2, -18.1,  10.0,  -3.6],
  a: [-0.4,  -1.0,   1.1, -17.2,  21.7, 99.6, -4.9, -6.2,  28.2, -12.5, -20.2,  20.7, -16.7, -27.5],
  b: [ 2.9,  -7.2,   8.1,  26.2, 114.9, -5.2, -4.2,  5.0, -25.3, -25.7,   5.2,   6.9, -45.1,  -4.1],
};

/** Positions on the NCS hue circle of 400 steps. N is neutral. */
const HUE_BY_LETTER: Readonly<Record<string, number>> = { N: 0, Y: 0, R: 100, B: 200, G: 300 };

/** `notation` has the form `0502-Y`, `1050-Y90R` or `0500-N`. */
export function estimateNcsLab(notation: string): Lab {
  const parts = /^(\d\d)(\d\d)-([NYRBG])(?:(\d\d)[YRBG])?$/.exec(notation);
  if (!parts) throw new Error(`"${notation}" is not an NCS notation`);
  const [, blackness, chromaticness, hueLetter, huePercent = '0'] = parts;

  const s = Number(blackness) / 100;
  const c = Number(chromaticness) / 100;
  const hueRadians = (2 * Math.PI * (HUE_BY_LETTER[hueLetter] + Number(huePercent))) / 400;
  const firstHarmonic = [1, Math.cos(hueRadians), Math.sin(hueRadians)];
  const secondHarmonic = [Math.cos(2 * hueRadians), Math.sin(2 * hueRadians)];
  const terms = [
    1,
    s,
    s * s,
    ...[...firstHarmonic, ...secondHarmonic].map((factor) => c * factor),
    ...firstHarmonic.map((factor) => c * s * factor),
    ...firstHarmonic.map((factor) => c * c * factor),
  ];

  const sumTerms = (coefficients: readonly number[]): number =>
    terms.reduce((sum, term, index) => sum + term * coefficients[index], 0);
  return { L: sumTerms(COEFFICIENTS.L), a: sumTerms(COEFFICIENTS.a), b: sumTerms(COEFFICIENTS.b) };
}
