import { formatLength } from '@/utils/rooms/format-length';

describe('formatLength', () => {
  it.each([
    [2.5, 'metric', '2.5 m'],
    [2.4384, 'metric', '2.438 m'],
    [3.8227, 'imperial', '12′ 6½″'],
    [4.8895, 'imperial', '16′ 0½″'],
    [0.1524, 'imperial', '6″'],
    [2.438, 'imperial', '8′'],
  ] as const)('shows %d m in %s units as %s', (lengthM, unitSystem, expected) => {
    expect(formatLength(lengthM, unitSystem)).toBe(expected);
  });
});
