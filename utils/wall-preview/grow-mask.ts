import { runInSlices } from '@/utils/time/run-in-slices';

const VISITS_PER_STEP = 256;

/**
 * A breadth-first, 4-connected flood fill from the indices in `queue`. Each unset neighbor that
 * `tryEnter` accepts is set in `mask` and appended to `queue`.
 */
export function growMask(
  mask: Uint8Array,
  width: number,
  queue: number[],
  tryEnter: (index: number, parentIndex: number) => boolean,
): Promise<void> {
  const visitNeighbor = (index: number, parentIndex: number): void => {
    if (!tryEnter(index, parentIndex)) return;
    mask[index] = 1;
    queue.push(index);
  };
  let head = 0;
  return runInSlices(() => {
    const end = Math.min(queue.length, head + VISITS_PER_STEP);
    for (let position = head; position < end; position++) {
      const index = queue[position];
      const x = index % width;
      if (x > 0 && mask[index - 1] === 0) visitNeighbor(index - 1, index);
      if (x < width - 1 && mask[index + 1] === 0) visitNeighbor(index + 1, index);
      // Above the first row and below the last, the read is undefined.
      if (mask[index - width] === 0) visitNeighbor(index - width, index);
      if (mask[index + width] === 0) visitNeighbor(index + width, index);
    }
    head = end;
    return head < queue.length;
  });
}
