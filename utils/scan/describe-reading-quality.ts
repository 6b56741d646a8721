import type { Scan } from '@/types/scan.types';
import { isVividColor } from '@/utils/measurement/is-vivid-color';
import { hasFreeRetake } from '@/utils/scan/has-free-retake';

interface ReadingQuality {
  readonly level: 1 | 2 | 3;
  readonly label: string;
  readonly explanation: string;
}

/** Rates the reliability of `scan`. ΔE does not measure it: some paint is near even a wrong reading. */
export function describeReadingQuality(scan: Scan): ReadingQuality {
  const { method, lightState, isCalibrated } = scan;
  if (!isCalibrated) {
    const retakeNote = hasFreeRetake(scan) ? ' Your retake is free.' : '';
    return {
      level: 1,
      label: 'Low',
      explanation: `Without white paper it can be several shades off.${retakeNote}`,
    };
  }
  if (scan.isLightUncertain) {
    return {
      level: 1,
      label: 'Uncertain',
      explanation: 'If the light changed after the white paper, this match is wrong.',
    };
  }
  if (method === 'ambient') {
    return {
      level: 2,
      label: 'Fair',
      explanation: `Read with white paper, but in ${lightState} light.`,
    };
  }
  if (isVividColor(scan.lab)) {
    return {
      level: 2,
      label: 'Fair',
      explanation: 'Read with white paper, but cameras read vivid colors less exactly.',
    };
  }
  const light = method === 'flash' ? 'under the flash' : 'in good light';
  return { level: 3, label: 'Good', explanation: `Read with white paper ${light}.` };
}
