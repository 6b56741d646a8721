import { processChunks, runInSlices } from '@/utils/time/run-in-slices';

it('covers every index exactly once', async () => {
  const processChunk = jest.fn();

  await processChunks(5000, processChunk);

  expect(processChunk.mock.calls).toEqual([
    [0, 2048],
    [2048, 4096],
    [4096, 5000],
  ]);
});

it('lets a timer fire during the computation', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 20);

  await runInSlices(() => onTimeout.mock.calls.length === 0);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
