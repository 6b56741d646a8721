import {
  PAINTS,
  createCalibrations,
  createFrames,
  mapFrames,
  overwritePixels,
  removeAmbientLight,
} from '@/test/create-scene';
import { calibrateCard } from '@/utils/measurement/calibrate-card';
import { torchCalibrationSchema } from '@/utils/measurement/torch-calibration-schema';

describe('calibrateCard', () => {
  it.each(['daylight', 'bulb', 'dim', 'shadow'])('accepts white paper in %s light', (light) => {
    const actual = calibrateCard(createFrames({ paper: 'full', light }));

    expect(actual.status).toBe('calibrated');
  });

  it.each(['daylight', 'bulb', 'dim'])('accepts brightened paper (b* −11) in %s light', (light) => {
    const actual = calibrateCard(createFrames({ paintHex: '#E8EAFF', light }));

    expect(actual.status).toBe('calibrated');
  });

  it('accepts white paper in a dark room', () => {
    const frames = removeAmbientLight(createFrames({ paper: 'full', light: 'dim' }));

    expect(calibrateCard(frames).status).toBe('calibrated');
  });

  it('gives only an ambient calibration without a torch frame', () => {
    const actual = calibrateCard({ ...createFrames({ paper: 'full' }), torch: undefined });

    expect(actual).toMatchObject({ status: 'calibrated', torchCalibration: null });
  });

  it('gives only an ambient calibration when the torch signal is weak', () => {
    const actual = calibrateCard(createFrames({ paper: 'full', distanceCm: 70 }));

    expect(actual).toMatchObject({ status: 'calibrated', torchCalibration: null });
  });

  it('finds the same torch chromaticity under a bulb as in daylight', () => {
    const expected = createCalibrations({ light: 'daylight' }).torchCalibration;

    const actual = createCalibrations({ light: 'bulb' }).torchCalibration;

    expect(actual).toEqual({ x: expect.closeTo(expected.x, 2), y: expect.closeTo(expected.y, 2) });
  });

  it('rejects a clipped card', () => {
    const frames = mapFrames(createFrames({ paper: 'full' }), (frame) =>
      overwritePixels(frame, () => '#FFFFFF'),
    );

    expect(calibrateCard(frames)).toEqual({ status: 'rejected', reason: 'clipped' });
  });

  it.each(['daylight', 'bulb', 'dim', 'shadow'])(
    'rejects a card half out of the reticle in %s light',
    (light) => {
      const actual = calibrateCard(createFrames({ paper: 'half', light }));

      expect(actual).toEqual({ status: 'rejected', reason: 'uneven' });
    },
  );

  it('rejects a card half out of the reticle without a torch frame', () => {
    const actual = calibrateCard({ ...createFrames({ paper: 'half' }), torch: undefined });

    expect(actual).toEqual({ status: 'rejected', reason: 'uneven' });
  });

  it('rejects a card that moved before the torch frame', () => {
    const frames = {
      ...createFrames({ paper: 'full' }),
      torch: createFrames({ paper: 'half' }).torch,
    };

    expect(calibrateCard(frames)).toEqual({ status: 'rejected', reason: 'uneven' });
  });

  it.each(['#8DB580', PAINTS.navy, PAINTS.terracotta, '#F5E642', '#F4A6C0', '#E0BE8C'])(
    'rejects %s as colored',
    (paintHex) => {
      const actual = calibrateCard(createFrames({ paintHex }));

      expect(actual).toEqual({ status: 'rejected', reason: 'colored' });
    },
  );

  it.each([PAINTS.terracotta, '#6F8FBF'])(
    'rejects %s as colored without a torch frame',
    (paintHex) => {
      const actual = calibrateCard({ ...createFrames({ paintHex }), torch: undefined });

      expect(actual).toEqual({ status: 'rejected', reason: 'colored' });
    },
  );
});

describe('torchCalibrationSchema', () => {
  it('parses a calibration after a JSON round trip', () => {
    const { torchCalibration } = createCalibrations();

    const actual = torchCalibrationSchema.parse(JSON.parse(JSON.stringify(torchCalibration)));

    expect(actual).toEqual(torchCalibration);
  });

  it('rejects a chromaticity that is not white', () => {
    expect(torchCalibrationSchema.safeParse({ x: 0.33, y: 0 }).success).toBe(false);
  });
});
