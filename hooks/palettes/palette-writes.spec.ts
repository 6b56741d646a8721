import { appendColors, createPalette } from '@/hooks/palettes/palette-writes';
import { paletteStore } from '@/store/palette-store';
import { tasteStore } from '@/store/taste-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createPaletteRecords } from '@/test/create-palette';

const clock = { getNow: () => new Date('2027-01-02T03:04:05.000Z') };
const fields = { name: 'Hall', colorIds: ['a'], source: 'manual' } as const;

async function hydrateEmptyStores() {
  const [paletteStorage, tasteStorage] = [createMemoryStorage(), createMemoryStorage()];
  await Promise.all([paletteStore.hydrate(paletteStorage), tasteStore.hydrate(tasteStorage)]);
  return { paletteStorage, tasteStorage };
}

afterEach(() => jest.restoreAllMocks());

it('counts each saved color as liked', async () => {
  await hydrateEmptyStores();

  const { id } = await createPalette(clock, fields);
  await appendColors(clock, id, ['b']);

  expect(tasteStore.getValue().likedColorIds).toEqual(['a', 'b']);
});

it('keeps the colors of two concurrent additions', async () => {
  await hydrateEmptyStores();
  const { id } = await createPalette(clock, fields);

  await Promise.all([appendColors(clock, id, ['b']), appendColors(clock, id, ['b', 'c'])]);

  expect(paletteStore.getRecord(id)?.colorIds).toEqual(['a', 'b', 'c']);
});

it('succeeds when only the taste profile fails to save', async () => {
  const { tasteStorage } = await hydrateEmptyStores();
  jest.spyOn(tasteStorage, 'multiSet').mockRejectedValue(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementation();

  await createPalette(clock, fields);

  expect(paletteStore.listRecords()).toMatchObject([{ name: 'Hall' }]);
});

it('writes one row to add a palette to 2,000', async () => {
  const { paletteStorage } = await hydrateEmptyStores();
  await paletteStore.saveRecords(createPaletteRecords(2000));
  const multiSet = jest.spyOn(paletteStorage, 'multiSet');

  const { id } = await createPalette(clock, fields);

  expect(multiSet.mock.calls).toEqual([[[[`palette/${id}`, expect.any(String)]]]]);
});
