import { refreshCatalog, restoreCatalog } from '@/hooks/catalog/catalog-updates';
import { catalogCheckStore } from '@/store/catalog-check-store';
import { useCatalogStore } from '@/store/catalog-store';
import { createCatalogUpdate } from '@/test/create-catalog-update';
import { createMemoryFiles } from '@/test/create-memory-files';
import { createMemoryStorage } from '@/test/create-memory-storage';

const UPDATE_TEXT = createCatalogUpdate();
const REFUSED_TEXTS = Object.entries({
  'is truncated': UPDATE_TEXT.slice(0, 5000),
  'is no newer than the bundled one': createCatalogUpdate({ revisionOffset: 0 }),
  'lacks an id that a palette may hold': createCatalogUpdate({ navalId: 'another-id' }),
});

const getDownloadedCatalog = () => useCatalogStore.getState().downloadedCatalog;
const clearMemory = () => useCatalogStore.setState({ downloadedCatalog: null });

async function createHarness(text = UPDATE_TEXT) {
  await catalogCheckStore.hydrate(createMemoryStorage());
  const fetchCatalog = jest.fn(async (etag) => (etag ? null : { text, etag: 'W/"1"' }));
  const files = createMemoryFiles();
  const refreshAtHour = (hour) => {
    const clock = { getNow: () => new Date(Date.UTC(2026, 2, 14, hour)) };
    return refreshCatalog({ api: { fetchCatalog }, clock, files });
  };
  return { fetchCatalog, files, refreshAtHour };
}

beforeEach(clearMemory);

describe('refreshCatalog', () => {
  it('caches and activates a newer catalog', async () => {
    const { files, refreshAtHour } = await createHarness();

    await refreshAtHour(0);

    expect(getDownloadedCatalog().paints.names).toContain('Naval Reissue');
    expect(files.contents.get('catalog.json')).toHaveLength(UPDATE_TEXT.length);
  });

  it.each(REFUSED_TEXTS)(
    'refuses, and downloads only once, a catalog that %s',
    async (_fault, text) => {
      const { fetchCatalog, files, refreshAtHour } = await createHarness(text);

      for (const hour of [0, 24, 48]) await refreshAtHour(hour);

      expect(getDownloadedCatalog()).toBeNull();
      expect(files.contents.size).toBe(0);
      expect(fetchCatalog.mock.calls).toEqual([[null], ['W/"1"'], ['W/"1"']]);
    },
  );

  it.each([
    [23, 1],
    [24, 2],
    [-48, 2],
  ])('after a clock change of %d hours has made %d requests', async (hour, expected) => {
    const { fetchCatalog, refreshAtHour } = await createHarness('{}');
    await refreshAtHour(0);

    await refreshAtHour(hour);

    expect(fetchCatalog).toHaveBeenCalledTimes(expected);
  });

  it('changes nothing if the file cannot be written', async () => {
    const { files, refreshAtHour } = await createHarness();
    jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('Disk full'));

    await expect(refreshAtHour(0)).rejects.toThrow('Disk full');

    expect(getDownloadedCatalog()).toBeNull();
    expect(catalogCheckStore.getValue()).toBeNull();
  });

  it('drops the ETag if the cached catalog was lost', async () => {
    const { fetchCatalog, refreshAtHour } = await createHarness();
    await refreshAtHour(0);
    clearMemory();

    await refreshAtHour(1);

    expect(fetchCatalog.mock.calls).toEqual([[null], [null]]);
  });
});

describe('restoreCatalog', () => {
  it('activates a cached catalog that is newer than the bundled one', async () => {
    await restoreCatalog(createMemoryFiles({ 'catalog.json': UPDATE_TEXT }));

    expect(getDownloadedCatalog().paints.names).toContain('Naval Reissue');
  });

  it.each(REFUSED_TEXTS)('deletes a cached catalog that %s', async (_fault, text) => {
    const files = createMemoryFiles({ 'catalog.json': text });

    await restoreCatalog(files);

    expect(getDownloadedCatalog()).toBeNull();
    expect(files.contents.size).toBe(0);
  });
});
