import { createCalibrations, createFrames, overwritePixels } from '@/test/create-scene';
import { evaluateCapture } from '@/utils/scan/evaluate-capture';

const NO_CALIBRATIONS = { ambientCalibration: null, torchCalibration: null };

it.each(['smooth', 'fabric', 'plaster', 'scuffed'] as const)(
  'accepts a calibrated %s surface in good light',
  (surface) => {
    const actual = evaluateCapture(createFrames({ surface }), 'standard', createCalibrations());

    expect(actual).toMatchObject({
      status: 'accepted',
      reading: { method: 'standard', isCalibrated: true },
    });
  },
);

it('holds back an uncalibrated reading in good light', () => {
  const actual = evaluateCapture(createFrames(), 'standard', NO_CALIBRATIONS);

  expect(actual.status).toBe('uncalibrated');
});

it.each([
  ['bulb', 'warm', { reading: { method: 'ambient' } }],
  ['dim', 'dim', { reading: { method: 'ambient' } }],
  ['shadow', 'shadow', null],
] as const)(
  'refuses the %s scene as %s, with the ambient outcome %j',
  (light, lightState, nextOutcome) => {
    const actual = evaluateCapture(createFrames({ light }), 'standard', NO_CALIBRATIONS);

    expect(actual).toMatchObject({ status: 'light-refused', lightState, nextOutcome });
  },
);

it.each(['daylight', 'bulb'] as const)(
  'reports a pattern in the %s scene before the light',
  (light) => {
    const actual = evaluateCapture(
      createFrames({ light, surface: 'patterned' }),
      'standard',
      NO_CALIBRATIONS,
    );

    expect(actual).toEqual({ status: 'needs-coaching', reason: 'pattern' });
  },
);

it.each([
  ['too-far', { distanceCm: 160 }],
  ['move-closer', { distanceCm: 70 }],
  ['hold-still', { isShaky: true }],
])('coaches %s for flash with %j', (reason, scene) => {
  const actual = evaluateCapture(
    createFrames({ light: 'bulb', ...scene }),
    'flash',
    NO_CALIBRATIONS,
  );

  expect(actual).toEqual({ status: 'needs-coaching', reason });
});

it.each(['standard', 'flash'] as const)('questions a %s capture of the card itself', (method) => {
  const actual = evaluateCapture(createFrames({ paper: 'full' }), method, createCalibrations());

  expect(actual.status).toBe('resembles-card');
});

it.each([
  ['daylight', 'bulb'],
  ['daylight', 'dim'],
  ['bulb', 'daylight'],
] as const)(
  'questions a card read in the %s scene and a wall in the %s scene',
  (cardLight, light) => {
    const calibrations = createCalibrations({ light: cardLight });

    const actual = evaluateCapture(createFrames({ light }), 'standard', calibrations);

    expect(actual.status).toBe('light-uncertain');
  },
);

it('accepts a black surface as uncertain after the question about the light', () => {
  const actual = evaluateCapture(
    createFrames({ paintHex: '#222222' }),
    'standard',
    createCalibrations(),
  );

  expect(actual).toMatchObject({
    status: 'light-uncertain',
    nextOutcome: { status: 'accepted', reading: { isLightUncertain: true } },
  });
});

it('accepts an off-white wall without a question', () => {
  const actual = evaluateCapture(
    createFrames({ paintHex: '#EDEAE0' }),
    'standard',
    createCalibrations(),
  );

  expect(actual.status).toBe('accepted');
});

it('does not report sensor noise in a dark room as a light change', () => {
  const replaceAmbientFrames = ({ auto, torch }, noiseHex) => {
    const noiseFrame = { ...overwritePixels(auto, () => noiseHex), exposureTimeS: 0.25, iso: 6400 };
    return { auto: noiseFrame, daylight: noiseFrame, torch };
  };
  const calibrations = createCalibrations({ light: 'dim' }, (cardFrames) =>
    replaceAmbientFrames(cardFrames, '#020202'),
  );
  const frames = replaceAmbientFrames(createFrames({ light: 'dim' }), '#030303');

  const actual = evaluateCapture(frames, 'flash', calibrations);

  expect(actual).toMatchObject({ status: 'accepted', reading: { isCalibrated: true } });
});
