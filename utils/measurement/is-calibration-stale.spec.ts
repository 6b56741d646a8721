import { PAINTS, createCalibrations, createFrames } from '@/test/create-scene';
import { isCalibrationStale } from '@/utils/measurement/is-calibration-stale';

describe('isCalibrationStale', () => {
  it('keeps the calibration for a paint slightly whiter than the card', () => {
    const { ambientCalibration } = createCalibrations();

    expect(isCalibrationStale(createFrames({ paintHex: '#F9F9F6' }), ambientCalibration)).toBe(
      false,
    );
  });

  it('expires a calibration from 150 lux on a white wall at 300 lux', () => {
    const { ambientCalibration } = createCalibrations({ light: 'bulb' });

    expect(isCalibrationStale(createFrames({ paintHex: PAINTS.white }), ambientCalibration)).toBe(
      true,
    );
  });
});
