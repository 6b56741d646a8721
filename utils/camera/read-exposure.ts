import type { Exposure } from '@/types/camera.types';

/**
 * Reads expo-camera's `exif` result, or returns null if a tag is missing. `ISOSpeedRatings` is an
 * array on iOS and a number on Android, which reports an unparsable tag as 0.
 */
export function readExposure(exif: Readonly<Record<string, unknown>> = {}): Exposure | null {
  const exposure = {
    exposureTimeS: Number(exif.ExposureTime),
    iso: Number([exif.ISOSpeedRatings].flat()[0]),
    fNumber: Number(exif.FNumber),
  };
  return Object.values(exposure).every((value) => Number.isFinite(value) && value > 0)
    ? exposure
    : null;
}
