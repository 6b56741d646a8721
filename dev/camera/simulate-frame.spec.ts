import { simulateFrame, simulateMeterSample } from '@/dev/camera/simulate-frame';
import { createScene } from '@/test/create-scene';

describe('simulateFrame', () => {
  it('returns equal frames for equal scenes', () => {
    const scene = createScene({ surface: 'plaster' });

    expect(simulateFrame(scene, 'torch')).toEqual(simulateFrame(scene, 'torch'));
  });

  it.each(['#F0F0F0', '#404040'])('exposes %s to middle gray', (paintHex) => {
    const { rgb } = simulateFrame(createScene({ paintHex }), 'auto');

    expect(rgb[1]).toBeCloseTo(118, -1);
  });

  it('hides a bulb with auto white balance', () => {
    const [red, , blue] = simulateFrame(createScene({ paper: 'full', light: 'bulb' }), 'auto').rgb;

    expect(Math.abs(red - blue)).toBeLessThan(3);
  });

  it('shows a bulb with the fixed white balance', () => {
    const [red, , blue] = simulateFrame(
      createScene({ paper: 'full', light: 'bulb' }),
      'daylight',
    ).rgb;

    expect(red - blue).toBeGreaterThan(60);
  });
});

describe('simulateMeterSample', () => {
  it('estimates 2700 K on white paper under the bulb', () => {
    const actual = simulateMeterSample(createScene({ paper: 'full', light: 'bulb' }));

    expect(actual.whiteBalanceKelvin).toBeCloseTo(2700, -1);
  });
});
