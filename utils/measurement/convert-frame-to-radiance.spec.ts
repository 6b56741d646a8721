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

  it('extrapolates a channel at 0 to a negative radiance', () => {
    const [pixel] = convertFrameToRadiance(createFrame([160, 130, 0], 'srgb'));

    expect(pixel[2]).toBeCloseTo(-2, 0);
  });

  it('extrapolates a channel at 255 past the full scale of 278 cd/m²', () => {
    const [pixel] = convertFrameToRadiance(createFrame([255, 60, 60], 'srgb'));

    expect(pixel[0]).toBeCloseTo(369, 0);
  });

  it('does not count a white glint as a clipped color', () => {
    const frame = createFrame([118, 118, 118], 'srgb');
    frame.rgb.fill(255, 168);

    const [pixel] = convertFrameToRadiance(frame);

    expect(pixel[1]).toBeCloseTo(50, 0);
  });
});
