import {
  PAINTS,
  calculateError,
  createCalibrations,
  createFrames,
  overwritePixels,
  removeAmbientLight,
  scaleRadiance,
} from '@/test/create-scene';
import { measureFlash } from '@/utils/measurement/measure-flash';

const NO_CALIBRATIONS = { ambientCalibration: null, torchCalibration: null };

describe('measureFlash', () => {
  describe.each(['bulb', 'dim', 'shadow'])('in %s light', (light) => {
    const calibrations = createCalibrations({ light });

    it.each(Object.entries(PAINTS))('recovers %s within ΔE 1.5', (_, paintHex) => {
      const actual = measureFlash(createFrames({ light, paintHex }), calibrations);

      expect(calculateError(actual, paintHex)).toBeLessThan(1.5);
    });

    it.each(['fabric', 'plaster', 'scuffed'])('measures a %s surface within ΔE 2', (surface) => {
      const actual = measureFlash(createFrames({ light, surface }), calibrations);

      expect(calculateError(actual)).toBeLessThan(2);
    });

    it('ignores a glint of the torch', () => {
      const frames = createFrames({ light });
      const torch = overwritePixels(frames.torch, (row, column) =>
        row < 3 && column < 3 ? '#FFFFFF' : null,
      );

      expect(calculateError(measureFlash({ ...frames, torch }, calibrations))).toBeLessThan(1.5);
    });

    it('gives a rough match without a card', () => {
      const actual = measureFlash(createFrames({ light }), NO_CALIBRATIONS);

      expect(actual.isCalibrated).toBe(false);
      expect(calculateError(actual)).toBeLessThan(4);
    });

    it.each([
      ['pattern', { surface: 'patterned' }],
      ['pattern', { paper: 'half' }],
      ['hold-still', { isShaky: true }],
      ['distance-changed', { distanceCm: 30 }],
      ['distance-changed', { distanceCm: 13 }],
    ])('refuses with %s for %j', (reason, overrides) => {
      const actual = measureFlash(createFrames({ light, ...overrides }), calibrations);

      expect(actual).toEqual({ status: 'refused', reason });
    });

    it('compensates for a drift of 3 cm', () => {
      const actual = measureFlash(createFrames({ light, distanceCm: 23 }), calibrations);

      expect(calculateError(actual)).toBeLessThan(2);
    });
  });

  describe.each(['daylight', 'bulb', 'shadow'])('far from the wall in %s light', (light) => {
    it.each([
      ['move-closer', 70],
      ['too-far', 160],
    ])('refuses with %s at %d cm', (reason, distanceCm) => {
      const actual = measureFlash(createFrames({ light, distanceCm }), NO_CALIBRATIONS);

      expect(actual).toEqual({ status: 'refused', reason });
    });
  });

  it('does not report a distant wall in dim light as black paint', () => {
    const actual = measureFlash(createFrames({ light: 'dim', distanceCm: 160 }), NO_CALIBRATIONS);

    expect(actual).toEqual({ status: 'refused', reason: 'move-closer' });
  });

  it.each([1, 0.8])('refuses a torch frame %d times as bright as the ambient frame', (factor) => {
    const frames = createFrames();

    const actual = measureFlash(
      { ...frames, torch: scaleRadiance(frames.daylight, factor) },
      NO_CALIBRATIONS,
    );

    expect(actual).toEqual({ status: 'refused', reason: 'no-torch-signal' });
  });

  it('refuses a capture without a torch frame', () => {
    const actual = measureFlash({ ...createFrames(), torch: undefined }, NO_CALIBRATIONS);

    expect(actual).toEqual({ status: 'refused', reason: 'no-torch-signal' });
  });

  it.each([
    ['move-closer', 42],
    ['distance-changed', 160],
  ])('refuses with %s when the torch was weak on a card at %d cm', (reason, distanceCm) => {
    const actual = measureFlash(
      createFrames({ distanceCm: 35 }),
      createCalibrations({ distanceCm }),
    );

    expect(actual).toEqual({ status: 'refused', reason });
  });

  it('refuses when the room light changes between the ambient frames', () => {
    const frames = createFrames();

    const actual = measureFlash(
      { ...frames, auto: scaleRadiance(frames.auto, 3) },
      NO_CALIBRATIONS,
    );

    expect(actual).toEqual({ status: 'refused', reason: 'hold-still' });
  });

  it.each([{ paintHex: '#D89A9A' }, { paper: 'half' }])(
    'refuses when only the torch frame shows %j',
    (overrides) => {
      const frames = {
        ...createFrames({ light: 'dim' }),
        torch: createFrames({ light: 'dim', ...overrides }).torch,
      };

      const actual = measureFlash(frames, createCalibrations({ light: 'dim' }));

      expect(actual).toEqual({ status: 'refused', reason: 'hold-still' });
    },
  );

  it('measures a wall in a shadow that was not on the card', () => {
    const actual = measureFlash(createFrames({ light: 'shadow' }), createCalibrations());

    expect(calculateError(actual)).toBeLessThan(1.5);
  });

  it('measures by the torch alone in a dark room', () => {
    const calibrations = createCalibrations({ light: 'dim' }, removeAmbientLight);

    const actual = measureFlash(removeAmbientLight(createFrames({ light: 'dim' })), calibrations);

    expect(calculateError(actual)).toBeLessThan(1.5);
  });

  it('reads gray as neutral with only the stored torch calibration', () => {
    const calibrations = { ...createCalibrations(), ambientCalibration: null };

    const { lab } = measureFlash(
      createFrames({ light: 'shadow', paintHex: '#AAAAAA' }),
      calibrations,
    );

    expect(Math.hypot(lab.a, lab.b)).toBeLessThan(0.5);
  });

  it('reads gray as yellow when the stored torch is bluer than the real one', () => {
    const calibrations = { ambientCalibration: null, torchCalibration: { x: 0.3, y: 0.32 } };

    const { lab } = measureFlash(
      createFrames({ light: 'shadow', paintHex: '#AAAAAA' }),
      calibrations,
    );

    expect(lab.b).toBeGreaterThan(8);
  });

  it('gives a rough match when the card had no torch frame', () => {
    const calibrations = createCalibrations({}, (frames) => ({ ...frames, torch: undefined }));

    expect(measureFlash(createFrames(), calibrations)).toMatchObject({
      status: 'measured',
      isCalibrated: false,
    });
  });
});
