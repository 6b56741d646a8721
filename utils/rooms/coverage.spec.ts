import { createCoverageFormSchema } from '@/utils/rooms/coverage';

describe('createCoverageFormSchema', () => {
  it.each(['12,5', ' 12.5 ', '12.5 m²/L'])('reads %j as 12.5 m²/L', (coverage) => {
    expect(createCoverageFormSchema('metric', 10).parse({ coverage })).toEqual({ coverage: 12.5 });
  });

  it('converts 400 sq ft/gal to 9.817 m²/L', () => {
    expect(
      createCoverageFormSchema('imperial', 10).parse({ coverage: '400' }).coverage,
    ).toBeCloseTo(9.817, 3);
  });

  it('keeps exactly 10 m²/L when its rounded imperial text is saved unchanged', () => {
    expect(createCoverageFormSchema('imperial', 10).parse({ coverage: '407' })).toEqual({
      coverage: 10,
    });
  });

  it.each(['', '0', '-5', '1e1', '8-12', '400'])('rejects %j in metric units', (coverage) => {
    const actual = createCoverageFormSchema('metric', 10).safeParse({ coverage });

    expect(actual.error?.issues[0].message).toBe('Enter one number from 1 to 30.');
  });
});
