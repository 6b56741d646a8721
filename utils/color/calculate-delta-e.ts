import type { Lab } from '@/types/color.types';

const { abs, atan2, cos, exp, sin, sqrt, PI } = Math;
const DEGREE = PI / 180;

/** CIEDE2000 with unit weights, following Sharma, Wu and Dalal (2005). */
export function calculateDeltaE(referenceLab: Lab, sampleLab: Lab): number {
  const { L: L1, a: a1, b: b1 } = referenceLab;
  const { L: L2, a: a2, b: b2 } = sampleLab;
  const aScale =
    1.5 - 0.5 * calculateChromaWeight((sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2);
  const chroma1 = sqrt((a1 * aScale) ** 2 + b1 * b1);
  const chroma2 = sqrt((a2 * aScale) ** 2 + b2 * b2);
  const hue1 = calculateHue(a1 * aScale, b1);
  const hue2 = calculateHue(a2 * aScale, b2);

  let hueDifference = hue2 - hue1;
  let meanHue = (hue1 + hue2) / 2;
  if (abs(hueDifference) > PI) {
    hueDifference += hueDifference > 0 ? -2 * PI : 2 * PI;
    meanHue += meanHue < PI ? PI : -PI;
  }

  const meanChroma = (chroma1 + chroma2) / 2;
  const lightnessOffsetSquared = ((L1 + L2) / 2 - 50) ** 2;
  const hueWeight =
    1 -
    0.17 * cos(meanHue - 30 * DEGREE) +
    0.24 * cos(2 * meanHue) +
    0.32 * cos(3 * meanHue + 6 * DEGREE) -
    0.2 * cos(4 * meanHue - 63 * DEGREE);
  const lightnessTerm =
    (L2 - L1) / (1 + (0.015 * lightnessOffsetSquared) / sqrt(20 + lightnessOffsetSquared));
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 * sqrt(chroma1 * chroma2) * sin(hueDifference / 2)) / (1 + 0.015 * meanChroma * hueWeight);
  const rotation =
    -2 *
    calculateChromaWeight(meanChroma) *
    sin(60 * DEGREE * exp(-(((meanHue / DEGREE - 275) / 25) ** 2)));

  return sqrt(
    lightnessTerm ** 2 + chromaTerm ** 2 + hueTerm ** 2 + rotation * chromaTerm * hueTerm,
  );
}

function calculateChromaWeight(chroma: number): number {
  return sqrt(chroma ** 7 / (chroma ** 7 + 25 ** 7));
}

function calculateHue(a: number, b: number): number {
  const hue = atan2(b, a);
  return hue < 0 ? hue + 2 * PI : hue;
}
