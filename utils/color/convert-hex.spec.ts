import {
  convertHexToLab,
  convertHexToRgb,
  convertLabToHex,
  convertRgbToHex,
} from '@/utils/color/convert-hex';

describe('hex conversions', () => {
  it.each(['#AC6B53', '#ac6b53'])('parses %s', (hex) => {
    expect(convertHexToRgb(hex)).toEqual({ r: 172, g: 107, b: 83 });
  });

  it('formats in upper case with leading zeros', () => {
    expect(convertRgbToHex({ r: 0, g: 10, b: 255 })).toBe('#000AFF');
  });

  it.each(['#000000', '#010203', '#2F3D4C', '#FF0000', '#FFFFFF'])(
    'round-trips %s through Lab',
    (hex) => {
      expect(convertLabToHex(convertHexToLab(hex))).toBe(hex);
    },
  );

  it.each([
    [120, '#FFFFFF'],
    [-5, '#000000'],
  ])('clips L* %d to %s', (L, expected) => {
    expect(convertLabToHex({ L, a: 0, b: 0 })).toBe(expected);
  });
});
