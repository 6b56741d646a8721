import { createPaletteRecord } from '@/test/create-palette';
import { planColorAddition } from '@/utils/palettes/plan-color-addition';

function createPaletteOfSize(length: number) {
  return createPaletteRecord({ colorIds: Array.from({ length }, (_, index) => `paint-${index}`) });
}

it.each([
  [59, ['new'], 'accepted'],
  [59, ['new', 'new'], 'accepted'],
  [59, ['new', 'other'], 'over-limit'],
  [60, ['new'], 'over-limit'],
  [60, ['paint-0'], 'duplicate'],
])('with %i colors, adding %j is %s', (colorCount, colorIds, expected) => {
  expect(planColorAddition(createPaletteOfSize(colorCount), colorIds).status).toBe(expected);
});

it('says how many colors are new when some are duplicates', () => {
  const actual = planColorAddition(createPaletteOfSize(2), ['paint-1', 'new']);

  expect(actual.message).toBe('Saved 1 color to Hall. It already had the rest.');
});
