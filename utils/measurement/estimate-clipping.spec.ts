import { estimateClipping } from '@/utils/measurement/estimate-clipping';

const MEAN = [100, 100, 100];

function createFrame(pixel, toneCurve = 'srgb') {
  return { rgb: Uint8Array.from({ length: 192 }, (_, index) => pixel[index % 3]), toneCurve };
}

describe('estimateClipping', () => {
  it('extends a channel at 0 downward', () => {
    const actual = estimateClipping(createFrame([160, 130, 0]), MEAN);

    expect(actual.overshoot).toEqual([0, 0, expect.closeTo(-23)]);
  });

  it.each([
    ['srgb', 67],
    ['vendor', 33],
  ])('extends a %s channel at 255 upward by %d%%', (toneCurve, expected) => {
    const actual = estimateClipping(createFrame([255, 60, 60], toneCurve), MEAN);

    expect(actual.overshoot).toEqual([expect.closeTo(expected), 0, 0]);
  });

  it('barely extends a channel that clips in half of the pixels', () => {
    const frame = createFrame([160, 130, 0]);
    frame.rgb.fill(100, 96);

    expect(estimateClipping(frame, MEAN).overshoot[2]).toBeCloseTo(-3, 0);
  });

  it('does not count a white glint as a clipped color', () => {
    const frame = createFrame([118, 118, 118]);
    frame.rgb.fill(255, 168);

    expect(estimateClipping(frame, MEAN)).toEqual({ overshoot: [0, 0, 0], error: [0, 0, 0] });
  });
});
