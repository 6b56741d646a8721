import { paletteStore } from '@/store/palette-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createPaletteRecord, createPaletteRecords } from '@/test/create-palette';

it('loads all of 3 MB of palettes', async () => {
  const storage = createMemoryStorage();
  await paletteStore.hydrate(storage);
  await paletteStore.saveRecords(createPaletteRecords(11_000));

  await paletteStore.hydrate(storage);

  expect([...storage.entries.values()].join('').length).toBeGreaterThan(3 * 2 ** 20);
  expect(paletteStore.listRecords()).toHaveLength(11_000);
});

it('overwrites nothing when a save follows a failed read', async () => {
  const storage = createMemoryStorage({ 'palette/hall': 'stored text' });
  const multiGet = () => Promise.reject(new Error('Read failed'));
  await expect(paletteStore.hydrate({ ...storage, multiGet })).rejects.toThrow('Read failed');

  await expect(paletteStore.saveRecord(createPaletteRecord())).rejects.toThrow();

  expect(storage.entries.get('palette/hall')).toBe('stored text');
});
