import { MAX_BLACK_BYTE, MIN_WHITE_BYTE } from '@/constants/measurement';
import type { CameraFrame } from '@/types/camera.types';

/** Four stops under middle gray. */
const MAX_UNDEREXPOSED_BYTE = 27;

/** True when a channel is at full scale in most pixels. */
export function isFrameClipped(frame: CameraFrame): boolean {
  return countChannels(frame, (byte) => byte >= MIN_WHITE_BYTE) > 0;
}

/** True when a channel is at either end of its range in most pixels. */
export function isFrameOutOfGamut(frame: CameraFrame): boolean {
  return countChannels(frame, (byte) => byte <= MAX_BLACK_BYTE || byte >= MIN_WHITE_BYTE) > 0;
}

/** True when auto exposure has reached its limit and left most pixels nearly black. */
export function isFrameUnderexposed(frame: CameraFrame): boolean {
  return countChannels(frame, (byte) => byte <= MAX_UNDEREXPOSED_BYTE) === 3;
}

/** Counts the channels in which most pixels satisfy `predicate`. */
function countChannels({ rgb }: CameraFrame, predicate: (byte: number) => boolean): number {
  const pixelCount = rgb.length / 3;
  const matchCounts = [0, 0, 0];
  rgb.forEach((byte, index) => {
    if (predicate(byte)) matchCounts[index % 3] += 1;
  });
  return matchCounts.filter((matchCount) => matchCount > pixelCount / 2).length;
}
