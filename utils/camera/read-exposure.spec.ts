import { readExposure } from '@/utils/camera/read-exposure';

it.each([
  ['no exif', undefined],
  ['a tag of 0', { ExposureTime: 0, FNumber: 1.8, ISOSpeedRatings: 100 }],
  ['an empty ISO array', { ExposureTime: 0.01, FNumber: 1.8, ISOSpeedRatings: [] }],
  ['no f-number', { ExposureTime: 0.01, ISOSpeedRatings: 100 }],
])('returns null for %s', (_, exif) => {
  expect(readExposure(exif)).toBeNull();
});
