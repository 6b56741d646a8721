import type { Lab } from '@/types/color.types';

const { atan2, cos, exp, sin, sqrt } = Math;
const RADIANS_PER_DEGREE = Math.PI / 180;
const COS_6 = cos(6 * RADIANS_PER_DEGREE);
const SIN_6 = sin(6 * RADIANS_PER_DEGREE);
const COS_30 = cos(30 * RADIANS_PER_DEGREE);
const SIN_30 = sin(30 * RADIANS_PER_DEGREE);
const COS_63 = cos(63 * RADIANS_PER_DEGREE);
const SIN_63 = sin(63 * RADIANS_PER_DEGREE);

/**
 * CIEDE2000 with unit weights, following Sharma, Wu and Dalal (2005). Hues are unit vectors instead
 * of angles, which gives the same result with trigonometric calls only in the rotation term.
 */
export function calculateDeltaE(referenceLab: Lab, sampleLab: Lab): number {
  const { L: L1, a: a1, b: b1 } = referenceLab;
  const { L: L2, a: a2, b: b2 } = sampleLab;
  const aScale =
    1.5 - 0.5 * calculateChromaWeight((sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2);
  const scaledA1 = a1 * aScale;
  const scaledA2 = a2 * aScale;
  const chroma1 = sqrt(scaledA1 * scaledA1 + b1 * b1);
  const chroma2 = sqrt(scaledA2 * scaledA2 + b2 * b2);
  const meanChroma = (chroma1 + chroma2) / 2;

  const lightnessOffset = (L1 + L2) / 2 - 50;
  const offsetSquared = lightnessOffset * lightnessOffset;
  const lightnessTerm = (L2 - L1) / (1 + (0.015 * offsetSquared) / sqrt(20 + offsetSquared));
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const sumWithoutHue = lightnessTerm * lightnessTerm + chromaTerm * chromaTerm;
  if (chroma1 === 0 || chroma2 === 0) return sqrt(sumWithoutHue);

  const cos1 = scaledA1 / chroma1;
  const sin1 = b1 / chroma1;
  const cos2 = scaledA2 / chroma2;
  const sin2 = b2 / chroma2;
  // The mean hue bisects the shorter arc between the two hues.
  let meanCos = cos1 + cos2;
  let meanSin = sin1 + sin2;
  let length = sqrt(meanCos * meanCos + meanSin * meanSin);
  if (length < 0.1) {
    // The sum of nearly opposite hues cancels, so use the normal of their difference.
    meanCos = sin2 - sin1;
    meanSin = cos1 - cos2;
    length = sqrt(meanCos * meanCos + meanSin * meanSin) * getArcDirection(referenceLab, sampleLab);
  }
  meanCos /= length;
  meanSin /= length;

  // The signed chord between the unit vectors is 2·sin(Δh′/2).
  const chord = meanCos * (sin2 - sin1) - meanSin * (cos2 - cos1);
  const hueTerm =
    (sqrt(chroma1 * chroma2) * chord) /
    (1 + 0.015 * meanChroma * calculateHueWeight(meanCos, meanSin));
  const sum = sumWithoutHue + hueTerm * hueTerm;
  // R_T is below 1e-10 for a mean hue of 0–148°, where most paints lie.
  if (meanSin >= 0 && meanCos > -0.85) return sqrt(sum);
  return sqrt(sum + calculateRotation(meanCos, meanSin, meanChroma) * chromaTerm * hueTerm);
}

/** √(C⁷ / (C⁷ + 25⁷)), the factor shared by G and R_C. It increases from 0 to 1. */
export function calculateChromaWeight(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const seventhPower = cube * cube * chroma;
  return sqrt(seventhPower / (seventhPower + 6_103_515_625));
}

/** 1 if the shorter hue arc from `from` to `to` is counterclockwise, otherwise −1. */
function getArcDirection(from: Lab, to: Lab): number {
  const crossProduct = from.a * to.b - from.b * to.a;
  // Between exactly opposite hues, the formula takes the arc that does not cross 0°.
  return Math.sign(crossProduct || from.b || from.a);
}

/** T, with the multiples of the hue angle expanded by the angle-sum identities. */
function calculateHueWeight(cosH: number, sinH: number): number {
  const twiceCos = 2 * cosH;
  const cos2H = twiceCos * cosH - 1;
  const sin2H = twiceCos * sinH;
  const cos3H = twiceCos * cos2H - cosH;
  const sin3H = twiceCos * sin2H - sinH;
  const cos4H = twiceCos * cos3H - cos2H;
  const sin4H = twiceCos * sin3H - sin2H;
  return (
    1 -
    0.17 * (cosH * COS_30 + sinH * SIN_30) +
    0.24 * cos2H +
    0.32 * (cos3H * COS_6 - sin3H * SIN_6) -
    0.2 * (cos4H * COS_63 + sin4H * SIN_63)
  );
}

/** R_T, which couples chroma and hue differences in the blue region around 275°. */
function calculateRotation(cosH: number, sinH: number, meanChroma: number): number {
  const hueDegrees = atan2(sinH, cosH) / RADIANS_PER_DEGREE;
  const blueOffset = ((hueDegrees < 0 ? hueDegrees + 360 : hueDegrees) - 275) / 25;
  return (
    -2 *
    calculateChromaWeight(meanChroma) *
    sin(60 * RADIANS_PER_DEGREE * exp(-blueOffset * blueOffset))
  );
}
