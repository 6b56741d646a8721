import { processChunks } from '@/utils/time/run-in-slices';

/** Returns those of `indices` that are set in `mask` and have an unset 4-neighbor. */
export async function listMaskBorder(
  mask: Uint8Array,
  width: number,
  indices: readonly number[],
): Promise<number[]> {
  const border: number[] = [];
  await processChunks(indices.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const index = indices[position];
      const isBorder =
        mask[index - width] === 0 ||
        mask[index + width] === 0 ||
        (mask[index - 1] === 0 && index % width > 0) ||
        (mask[index + 1] === 0 && index % width < width - 1);
      if (isBorder && mask[index] === 1) border.push(index);
    }
  });
  return border;
}
