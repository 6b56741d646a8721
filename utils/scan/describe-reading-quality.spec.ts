import { createScan } from '@/test/create-scan';
import { describeReadingQuality } from '@/utils/scan/describe-reading-quality';

it.each([
  ['a calibrated standard scan', 'Good', {}],
  ['a calibrated flash scan', 'Good', { method: 'flash', lightState: 'warm' }],
  ['an ambient estimate', 'Fair', { method: 'ambient', lightState: 'warm' }],
  ['a scan after a suspected light change', 'Uncertain', { isLightUncertain: true }],
  ['a vivid red', 'Fair', { hex: '#C8202B' }],
  ['a flash scan without a card', 'Low', { method: 'flash', isCalibrated: false }],
] as const)('rates %s as %s', (_, expectedLabel, overrides) => {
  expect(describeReadingQuality(createScan(overrides)).label).toBe(expectedLabel);
});

it('promises no retake for an imported rough match', () => {
  const actual = describeReadingQuality(createScan({ isCalibrated: false, isImported: true }));

  expect(actual.explanation).toBe('Without white paper it can be several shades off.');
});
