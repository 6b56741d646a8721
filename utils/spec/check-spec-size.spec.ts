import { createPaletteRecords } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';
import { createSpec } from '@/test/create-spec';
import { checkSpecSize } from '@/utils/spec/check-spec-size';

it.each([
  [0, 0, 'empty'],
  [0, 1, 'printable'],
  [600, 0, 'printable'],
  [600, 1, 'too-large'],
])('reports %i five-color palettes and %i rooms as %s', (paletteCount, roomCount, expected) => {
  const rooms = Array(roomCount).fill(createRoom());

  const actual = checkSpecSize(createSpec({ palettes: createPaletteRecords(paletteCount), rooms }));

  expect(actual).toBe(expected);
});
