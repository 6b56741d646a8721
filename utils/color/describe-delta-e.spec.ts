import { describeDeltaE } from '@/utils/color/describe-delta-e';

it.each([
  [0, 'Nearly identical'],
  [1, 'Very close'],
  [2, 'Close'],
  [4, 'Noticeable'],
  [8, 'Noticeable'],
  [8.1, 'Distant'],
])('describes ΔE %d as "%s"', (deltaE, expected) => {
  expect(describeDeltaE(deltaE)).toBe(expected);
});

it('describes ΔE 0.96 as the displayed 1.0', () => {
  expect(describeDeltaE(0.96)).toBe('Very close');
});
