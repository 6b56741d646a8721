import { describeOrderedPaint } from '@/server/orders/describe-ordered-paint';

describe('describeOrderedPaint', () => {
  it.each([
    ['Polar Bear', '75', 'Behr Polar Bear 75'],
    ['Polar Bear', '', 'Behr Polar Bear'],
    ['75', '75', 'Behr 75'],
    ['Behr 75', '75', 'Behr 75'],
  ])('describes the name %j and code %j as %j', (paintName, paintCode, expected) => {
    const actual = describeOrderedPaint({ paintBrand: 'Behr', paintName, paintCode });

    expect(actual).toBe(expected);
  });
});
