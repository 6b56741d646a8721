import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';

function createFrame(pixel, toneCurve) {
  return {
    rgb: Uint8Array.from({ length: 192 }, (_, index) => pixel[index % 3]),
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
      const [pixel] = convertFrameToRadiance(createFrame([118, 118, 118], toneCurve));

      expect(pixel[1]).toBeCloseTo(50, 0);
    },
  );

  it('expands a highlight that the vendor curve compressed from 1.2 to 0.75', () => {
    const [pixel] = convertFrameToRadiance(createFrame([225, 225, 225], 'vendor'));

    expect(pixel[1]).toBeCloseTo(333, -1);
  });
});
