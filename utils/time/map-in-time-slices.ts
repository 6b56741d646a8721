import { runInSlices } from '@/utils/time/run-in-slices';

/** `Array.prototype.map` that yields to the event loop. It rejects if `convert` throws. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  if (items.length === 0) return results;
  await runInSlices(() => {
    results.push(convert(items[results.length], results.length));
    return results.length < items.length;
  });
  return results;
}
