import {
  createSurfaceFormSchema,
  formatFormValues,
} from '@/utils/rooms/create-surface-form-schema';

describe('createSurfaceFormSchema', () => {
  it('keeps the exact height when only the width is edited in other units', () => {
    const wall = { widthM: 4, heightM: 2.5 };
    const values = { ...formatFormValues(wall, 'imperial'), width: `12'6"` };

    const actual = createSurfaceFormSchema('wall', 'imperial', wall).parse(values);

    expect(actual).toEqual({ widthM: 3.81, heightM: 2.5 });
  });

  it.each([
    ['wall', 'metric', '', 'Enter a length.'],
    ['wall', 'metric', 'abc', 'Enter one length, like 2.5 m or 250 cm.'],
    ['wall', 'imperial', '2..5', 'Enter one length, like 12′ 6″ or 12.5.'],
    ['wall', 'metric', '-3', 'A length can’t be negative.'],
    [
      'wall',
      'metric',
      '1,234',
      'That comma could mean decimals or thousands. Use a point, or remove it.',
    ],
    ['wall', 'metric', '250', 'That’s over 100 m. For centimeters, end with cm.'],
    ['wall', 'imperial', '144', 'Is that 144 ft or 144 in? Add the unit.'],
    ['door', 'metric', '90', 'Is that 90 m or 90 cm? Add the unit.'],
    ['door', 'imperial', '36', 'Is that 36 ft or 36 in? Add the unit.'],
  ] as const)('explains a %s width in %s units of %j', (kind, unitSystem, width, message) => {
    const actual = createSurfaceFormSchema(kind, unitSystem, {}).safeParse({ width, height: '2' });

    expect(actual.error?.issues).toMatchObject([{ path: ['width'], message }]);
  });

  it('accepts an unusually long wall that has a unit', () => {
    const actual = createSurfaceFormSchema('wall', 'metric', {}).parse({
      width: '90 m',
      height: '3',
    });

    expect(actual).toEqual({ widthM: 90, heightM: 3 });
  });
});
