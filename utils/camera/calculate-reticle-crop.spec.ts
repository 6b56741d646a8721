import { calculateReticleCrop } from '@/utils/camera/calculate-reticle-crop';

const TALL_GEOMETRY = { viewfinder: { width: 400, height: 800 }, reticleSidePt: 100 };

it('scales by the height when the viewfinder crops the sides', () => {
  const actual = calculateReticleCrop({ width: 1200, height: 1600 }, TALL_GEOMETRY);

  expect(actual).toEqual({ x: 500, y: 700, width: 200, height: 200 });
});

it('scales by the width when the viewfinder crops the top and bottom', () => {
  const geometry = { viewfinder: { width: 360, height: 500 }, reticleSidePt: 100 };

  const actual = calculateReticleCrop({ width: 720, height: 1280 }, geometry);

  expect(actual).toEqual({ x: 260, y: 540, width: 200, height: 200 });
});

it('crops the same square when the phone is held sideways', () => {
  const actual = calculateReticleCrop({ width: 1600, height: 1200 }, TALL_GEOMETRY);

  expect(actual).toEqual({ x: 700, y: 500, width: 200, height: 200 });
});
