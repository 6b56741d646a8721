import { mapInTimeSlices } from '@/utils/time/map-in-time-slices';

afterEach(() => jest.restoreAllMocks());

it('maps every item with its index, in order', async () => {
  const actual = await mapInTimeSlices(['a', 'b'], (item, index) => item + index);

  expect(actual).toEqual(['a0', 'b1']);
});

it('lets a timer run once a slice has used its time', async () => {
  let nowMs = performance.now() + 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const events: string[] = [];

  await mapInTimeSlices(['a', 'b', 'c'], (item) => {
    if (item === 'a') setTimeout(() => events.push('timer'), 0);
    events.push(item);
    nowMs += 10;
  });

  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});
