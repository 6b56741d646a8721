import { createPaletteRecord } from '@/test/create-palette';
import { findIdenticalPalette } from '@/utils/palettes/find-identical-palette';

const palettes = [createPaletteRecord({ colorIds: ['a', 'b'] })];

it.each([
  ['hall', ['a', 'b'], 'hall'],
  ['Hall', ['a'], undefined],
  ['Kitchen', ['a', 'b'], undefined],
])('for the name %j and the colors %j, finds %s', (name, colorIds, expectedId) => {
  expect(findIdenticalPalette(palettes, { name, colorIds })?.id).toBe(expectedId);
});
