import { createPaletteRecord } from '@/test/create-palette';
import { paletteSchema } from '@/utils/palettes/palette-schema';

it.each([
  ['', false],
  ['   ', false],
  ['x', true],
  ['🎨'.repeat(60), true],
  ['x'.repeat(61), false],
])('for the name %j, validity is %s', (name, expected) => {
  expect(paletteSchema.safeParse(createPaletteRecord({ name })).success).toBe(expected);
});

it('keeps the first of repeated color ids', () => {
  const actual = paletteSchema.parse(createPaletteRecord({ colorIds: ['a', 'b', 'a'] }));

  expect(actual.colorIds).toEqual(['a', 'b']);
});
