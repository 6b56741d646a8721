import {
  PAINTS,
  calculateError,
  createCalibrations,
  createFrames,
  mapFrames,
  overwritePixels,
} from '@/test/create-scene';
import { measureTorchOff } from '@/utils/measurement/measure-torch-off';

const { ambientCalibration } = createCalibrations();

function createEditedFrames(getHex, side = 16) {
  return mapFrames(createFrames({}, side), (frame) => overwritePixels(frame, getHex));
}

describe('measureTorchOff', () => {
  describe.each([
    ['daylight', Object.keys(PAINTS)],
    ['dim', Object.keys(PAINTS)],
    ['bulb', ['white', 'sage', 'navy']],
  ])('in %s light', (light, paints) => {
    it.each(paints)('recovers %s within ΔE 1', (paint) => {
      const paintHex = PAINTS[paint];
      const calibrations = createCalibrations({ light });

      const actual = measureTorchOff(
        createFrames({ light, paintHex }),
        calibrations.ambientCalibration,
      );

      expect(calculateError(actual, paintHex)).toBeLessThan(1);
    });
  });

  it('gives a rough match without a card', () => {
    const actual = measureTorchOff(createFrames(), null);

    expect(actual.isCalibrated).toBe(false);
    expect(calculateError(actual)).toBeLessThan(6);
  });

  it.each(['#E8C547', PAINTS.terracotta])(
    'recovers %s within ΔE 2 when a bulb pushes it out of gamut',
    (paintHex) => {
      const calibrations = createCalibrations({ light: 'bulb' });

      const actual = measureTorchOff(
        createFrames({ light: 'bulb', paintHex }),
        calibrations.ambientCalibration,
      );

      expect(calculateError(actual, paintHex)).toBeLessThan(2);
    },
  );

  describe.each([8, 16, 32])('on a grid of side %d', (side) => {
    it.each(['fabric', 'plaster', 'scuffed'])('measures a %s surface within ΔE 0.5', (surface) => {
      const actual = measureTorchOff(createFrames({ surface }, side), ambientCalibration);

      expect(calculateError(actual)).toBeLessThan(0.5);
    });

    it('ignores a glint', () => {
      const frames = createEditedFrames(
        (row, column) => (row === 3 && column < 3 ? '#FFFFFF' : null),
        side,
      );

      expect(calculateError(measureTorchOff(frames, ambientCalibration))).toBeLessThan(0.5);
    });

    it.each([
      ['one-pixel stripes', (row) => (row % 2 ? '#404040' : '#A0A0A0')],
      ['a one-pixel check', (row, column) => ((row + column) % 2 ? '#404040' : '#A0A0A0')],
      ['diagonal stripes', (row, column) => ((row + column) % 4 < 2 ? '#404040' : '#A0A0A0')],
      ['one-pixel stripes of equal luminance', (row) => (row % 2 ? '#A06A6A' : '#5E805E')],
      ['two halves of equal luminance', (row) => (row < side / 2 ? '#A06A6A' : '#5E805E')],
    ])('refuses %s as a pattern', (_, getHex) => {
      const actual = measureTorchOff(createEditedFrames(getHex, side), ambientCalibration);

      expect(actual).toEqual({ status: 'refused', reason: 'pattern' });
    });
  });
});
