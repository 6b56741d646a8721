import { filterByName } from '@/utils/palettes/filter-by-name';

const records = ['Front hall', 'Zoë’s room', 'Hall', '厨房', 'A (draft)'].map((name) => ({ name }));

it.each([
  [' HALL ', ['Hall', 'Front hall']],
  ['hall fro', ['Front hall']],
  ["zoe's", ['Zoë’s room']],
  ['厨', ['厨房']],
  ['(', ['A (draft)']],
  ['attic', []],
])('matches %j to %j', (query, expected) => {
  expect(filterByName(records, query).map(({ name }) => name)).toEqual(expected);
});

it('returns the same array for a blank query', () => {
  expect(filterByName(records, ' ')).toBe(records);
});
