import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';

function createGrayFrame(byte, toneCurve) {
  return {
    rgb: new Uint8Array(192).fill(byte),
    toneCurve,
    exposureTimeS: 0.01,
    iso: 100,
    fNumber: 2,
  };
}

describe('convertFrameToRadiance', () => {
  it.each(['srgb', 'vendor'])(
    'gives 50 cd/m² for %s middle gray at f/2, 1/100 s and ISO 100',
    (toneCurve) => {
      const [pixel] = convertFrameToRadiance(createGrayFrame(118, toneCurve));

      expect(pixel[1]).toBeCloseTo(50, 0);
    },
  );

  it('expands a highlight that the vendor curve compressed from 1.2 to 0.75', () => {
    const [pixel] = convertFrameToRadiance(createGrayFrame(225, 'vendor'));

    expect(pixel[1]).toBeCloseTo(333, -1);
  });
});
