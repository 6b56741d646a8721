import { convertHexToLab } from '@/utils/color/convert-hex';
import { isVividColor } from '@/utils/measurement/is-vivid-color';

describe('isVividColor', () => {
  it.each([
    ['yellow', '#E8C547', true],
    ['red', '#BF2D32', true],
    ['cobalt', '#1F4FA3', true],
    ['white', '#F2F0EA', false],
    ['navy', '#2F3D4C', false],
    ['terracotta', '#AC6B53', false],
  ])('for %s (%s) returns %s', (_, hex, expected) => {
    expect(isVividColor(convertHexToLab(hex))).toBe(expected);
  });

  it('starts at a chroma of 40', () => {
    expect(isVividColor({ L: 60, a: 24, b: -31.9 })).toBe(false);
    expect(isVividColor({ L: 60, a: 24, b: -32 })).toBe(true);
  });
});
