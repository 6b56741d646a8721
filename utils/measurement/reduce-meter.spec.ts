import { simulateMeterSample } from '@/dev/camera/simulate-frame';
import {
  PAINTS,
  createCalibrations,
  createScene,
  overwritePixels,
  scaleRadiance,
} from '@/test/create-scene';
import { reduceMeter } from '@/utils/measurement/reduce-meter';

/** This gray has the reflectance that the meter assumes, so it reads the true 300 lux. */
const GRAY_SAMPLE = createSample({ paintHex: '#898989' });

function createSample(overrides) {
  return simulateMeterSample(createScene(overrides));
}

function listDisplayedStates(samples, ambientCalibration = null) {
  let state = null;
  return samples.map((sample) => {
    state = reduceMeter(state, sample, ambientCalibration);
    return state.lightState;
  });
}

describe('reduceMeter', () => {
  it.each([
    ['bulb', 'warm'],
    ['dim', 'dim'],
    ['shadow', 'shadow'],
  ])('follows a change to %s light and back on the second sample', (light, expected) => {
    const samples = ['daylight', light, light, 'daylight', 'daylight'].map((name) =>
      createSample({ light: name }),
    );

    expect(listDisplayedStates(samples)).toEqual(['good', 'good', expected, expected, 'good']);
  });

  it('ignores isolated samples', () => {
    const samples = ['daylight', 'dim', 'daylight', 'dim'].map((light) => createSample({ light }));

    expect(listDisplayedStates(samples)).toEqual(['good', 'good', 'good', 'good']);
  });

  it.each([
    ['good', [3550, 3420, 3420, 3580]],
    ['warm', [3450, 3580, 3580, 3420]],
  ])('stays %s for %j K', (expected, temperatures) => {
    const samples = temperatures.map((whiteBalanceKelvin) => ({
      ...GRAY_SAMPLE,
      whiteBalanceKelvin,
    }));

    expect(listDisplayedStates(samples)).toEqual(Array(4).fill(expected));
  });

  it.each([
    ['good', [47, 41, 41, 49]],
    ['dim', [43, 49, 49, 41]],
  ])('stays %s for %j lux', (expected, illuminances) => {
    const samples = illuminances.map((lux) => ({
      ...GRAY_SAMPLE,
      frame: scaleRadiance(GRAY_SAMPLE.frame, lux / 300),
    }));

    expect(listDisplayedStates(samples)).toEqual(Array(4).fill(expected));
  });

  it.each([
    ['good', ['#737373', '#717171', '#717171']],
    ['shadow', ['#717171', '#737373', '#737373']],
  ])('stays %s for spreads between 0.23 and 0.27', (expected, lowerHalfHexes) => {
    const samples = lowerHalfHexes.map((hex) => ({
      ...GRAY_SAMPLE,
      frame: overwritePixels(GRAY_SAMPLE.frame, (row) => (row < 8 ? '#808080' : hex)),
    }));

    expect(listDisplayedStates(samples)).toEqual(Array(3).fill(expected));
  });

  it('cannot detect warm light with neither a card nor a white balance estimate', () => {
    const sample = { ...createSample({ light: 'bulb' }), whiteBalanceKelvin: null };

    expect(listDisplayedStates([sample])).toEqual(['good']);
  });

  it('takes the color temperature and the illuminance from the card', () => {
    const { ambientCalibration } = createCalibrations({ light: 'bulb' });
    const sample = {
      ...createSample({ light: 'bulb', paintHex: PAINTS.navy }),
      whiteBalanceKelvin: null,
    };

    expect(listDisplayedStates([sample], ambientCalibration)).toEqual(['warm']);
  });

  it.each(['fabric', 'scuffed', 'patterned'])(
    'does not take a %s surface for a shadow',
    (surface) => {
      expect(listDisplayedStates([createSample({ surface })])).toEqual(['good']);
    },
  );
});
