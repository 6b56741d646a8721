import { lch65 } from 'culori';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertLabToLch, convertLchToLab } from '@/utils/color/convert-lch';

describe('LCh conversions', () => {
  it.each(['#AC6B53', '#7FAB70', '#015A6B', '#5C4450'])(
    "agrees with culori's lch65 for %s",
    (hex) => {
      const { l, c, h } = lch65(hex);

      const actual = convertLabToLch(convertHexToLab(hex));

      expect(actual).toEqual({
        L: expect.closeTo(l, 8),
        C: expect.closeTo(c, 8),
        h: expect.closeTo(h, 8),
      });
    },
  );

  it('gives a neutral color hue 0', () => {
    expect(convertLabToLch({ L: 50, a: 0, b: 0 })).toEqual({ L: 50, C: 0, h: 0 });
  });

  it('maps hue 270° to the negative b* axis', () => {
    expect(convertLchToLab({ L: 50, C: 20, h: 270 })).toEqual({
      L: 50,
      a: expect.closeTo(0, 8),
      b: -20,
    });
  });
});
