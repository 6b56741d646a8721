import {
  PAINTS,
  createCalibrations,
  createFrames,
  mapFrames,
  removeAmbientLight,
  scaleRadiance,
} from '@/test/create-scene';
import { checkLight } from '@/utils/measurement/check-light';

describe('checkLight', () => {
  describe.each([
    ['daylight', 'good', false],
    ['bulb', 'warm', true],
    ['dim', 'dim', true],
    ['shadow', 'shadow', false],
  ])('in %s light', (light, lightState, allowsAmbientEstimate) => {
    it.each(['white', 'sage'])(`reports ${lightState} on a %s wall without a card`, (paint) => {
      const actual = checkLight(createFrames({ light, paintHex: PAINTS[paint] }), null);

      expect(actual).toMatchObject({ lightState, allowsAmbientEstimate });
    });

    it.each(['white', 'navy', 'terracotta'])(
      `reports ${lightState} on a %s wall with a card`,
      (paint) => {
        const { ambientCalibration } = createCalibrations({ light });

        const actual = checkLight(
          createFrames({ light, paintHex: PAINTS[paint] }),
          ambientCalibration,
        );

        expect(actual).toMatchObject({ lightState, allowsAmbientEstimate });
      },
    );
  });

  it('reads 2700 K and 150 lux from the card under the bulb', () => {
    const { ambientCalibration } = createCalibrations({ light: 'bulb' });

    const actual = checkLight(createFrames({ light: 'bulb' }), ambientCalibration);

    expect(actual.cctKelvin).toBeCloseTo(2700, -2);
    expect(actual.illuminanceLux).toBeCloseTo(150, -1);
  });

  it.each(['fabric', 'plaster', 'scuffed', 'patterned'])(
    'does not take a %s surface for a shadow',
    (surface) => {
      expect(checkLight(createFrames({ surface }), null).lightState).toBe('good');
    },
  );

  it('does not take deep blue paint for dim light without a card', () => {
    expect(checkLight(createFrames({ paintHex: '#1B2A6B' }), null).lightState).toBe('good');
  });

  it.each(['#D9A521', '#E8751A', '#C8202B'])(
    'does not take %s paint for warm light without a card',
    (paintHex) => {
      expect(checkLight(createFrames({ paintHex }), null).lightState).toBe('good');
    },
  );

  it.each(['#3A7BD5', '#1FA39A'])('reports a bulb on %s paint without a card', (paintHex) => {
    expect(checkLight(createFrames({ light: 'bulb', paintHex }), null).lightState).toBe('warm');
  });

  it('reports a shadow that fell only on the card', () => {
    const { ambientCalibration } = createCalibrations({ light: 'shadow' });

    expect(checkLight(createFrames(), ambientCalibration).lightState).toBe('shadow');
  });

  it('allows no ambient estimate in dim light with a shadow', () => {
    const frames = mapFrames(createFrames({ light: 'shadow' }), (frame) =>
      scaleRadiance(frame, 0.05),
    );

    expect(checkLight(frames, null)).toMatchObject({
      lightState: 'dim',
      allowsAmbientEstimate: false,
    });
  });

  it('allows no ambient estimate in a dark room', () => {
    const actual = checkLight(removeAmbientLight(createFrames()), null);

    expect(actual).toMatchObject({ lightState: 'dim', allowsAmbientEstimate: false });
  });
});
