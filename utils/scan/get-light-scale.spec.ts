import { getLightScale } from '@/utils/scan/get-light-scale';

const METRICS = { cctKelvin: 2730, illuminanceLux: 0.2, spread: 3 };

it('rounds the temperature to 100 K and positions it before the threshold', () => {
  expect(getLightScale('warm', METRICS)).toEqual({
    label: 'About 2700 K',
    position: 0.146,
    thresholdPosition: 0.3,
  });
});

it('gives no figure under 1 lux', () => {
  expect(getLightScale('dim', METRICS).label).toBe('Almost no light');
});

it('keeps an extreme shadow on the scale', () => {
  expect(getLightScale('shadow', METRICS).position).toBe(0);
});
