import { readdirSync } from 'node:fs';
import sampleRows from '@/store/fixtures/device-rows-v1.json';
import { hydrateStores } from '@/store/hydrate-stores';
import { useStorageHealthStore } from '@/store/storage-health-store';
import { createMemoryStorage } from '@/test/create-memory-storage';

const STORE_FILE_SUFFIX = '-store.ts';

const sampleEntries = Object.entries(sampleRows);
const sampleStoreNames = [...new Set(sampleEntries.map(([key]) => key.split('/')[0]))];

/** Found on disk, so that a new store fails here until it has a sample. `<name>-store.ts` persists `<name>/`. */
const persistedStoresByName = Object.fromEntries(
  readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(STORE_FILE_SUFFIX))
    .flatMap((fileName) =>
      Object.values(jest.requireActual(`@/store/${fileName}`))
        .filter((exported) => exported.hydrate)
        .map((store) => [fileName.replace(STORE_FILE_SUFFIX, ''), store]),
    ),
);

function createSampleStorage() {
  return createMemoryStorage(
    Object.fromEntries(sampleEntries.map(([key, row]) => [key, JSON.stringify(row)])),
  );
}

describe('the version 1 sample', () => {
  it('has a row for every persisted store', () => {
    expect(new Set(sampleStoreNames)).toEqual(new Set(Object.keys(persistedStoresByName)));
  });

  it('opens with no unreadable row', async () => {
    await hydrateStores(createSampleStorage());

    expect(useStorageHealthStore.getState().unreadableCount).toBe(0);
  });

  it.each(sampleStoreNames)('opens every field of every %s row', async (storeName) => {
    const store = persistedStoresByName[storeName];
    const expectedRows = sampleEntries
      .filter(([key]) => key.startsWith(`${storeName}/`))
      .map(([, { data }]) => data);

    await hydrateStores(createSampleStorage());

    const openedRows = store.listRecords?.() ?? [store.getValue()];
    expect(new Set(openedRows)).toEqual(new Set(expectedRows));
  });
});
