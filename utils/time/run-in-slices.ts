import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

const SLICE_DURATION_MS = 12;
const CHUNK_LENGTH = 2048;

/** Shared by all callers, so that a sequence of short computations yields too. */
let sliceStartMs = 0;

/** Calls `runStep` until it returns false, and yields to the event loop after each time slice. */
export async function runInSlices(runStep: () => boolean): Promise<void> {
  do {
    if (performance.now() - sliceStartMs > SLICE_DURATION_MS) {
      await waitMilliseconds(0);
      sliceStartMs = performance.now();
    }
  } while (runStep());
}

/** Covers the indices below `length` in time slices. `end` is exclusive. */
export function processChunks(
  length: number,
  processChunk: (start: number, end: number) => void,
): Promise<void> {
  let start = 0;
  return runInSlices(() => {
    processChunk(start, Math.min(length, start + CHUNK_LENGTH));
    start += CHUNK_LENGTH;
    return start < length;
  });
}
