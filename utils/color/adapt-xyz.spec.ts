import { xyz50 } from 'culori';
import { D65_WHITE } from '@/constants/color-spaces';
import { adaptXyz } from '@/utils/color/adapt-xyz';

const D50_WHITE = [0.3457 / 0.3585, 1, (1 - 0.3457 - 0.3585) / 0.3585];

describe('adaptXyz', () => {
  it('maps the source white onto the target white, luminance included', () => {
    const dimWarmWhite = [0.549, 0.5, 0.178];

    const actual = adaptXyz(dimWarmWhite, dimWarmWhite, D65_WHITE);

    expect(actual).toEqual(D65_WHITE.map((value) => expect.closeTo(value, 8)));
  });

  it("agrees with culori's Bradford adaptation from D65 to D50", () => {
    const { x, y, z } = xyz50({ mode: 'xyz65', x: 0.24, y: 0.2, z: 0.11 });

    const actual = adaptXyz([0.24, 0.2, 0.11], D65_WHITE, D50_WHITE);

    expect(actual).toEqual([x, y, z].map((value) => expect.closeTo(value, 6)));
  });
});
