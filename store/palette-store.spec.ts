import { paletteStore } from '@/store/palette-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createPaletteRecords } from '@/test/create-palette';

it('loads all of 3 MB of palettes', async () => {
  const storage = createMemoryStorage();
  await paletteStore.hydrate(storage);
  await paletteStore.saveRecords(createPaletteRecords(11_000));

  await paletteStore.hydrate(storage);

  expect([...storage.entries.values()].join('').length).toBeGreaterThan(3 * 2 ** 20);
  expect(paletteStore.listRecords()).toHaveLength(11_000);
});
