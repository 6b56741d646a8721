import { catalogCheckStore } from '@/store/catalog-check-store';
import { getCurrentCatalog, useCatalogStore } from '@/store/catalog-store';
import type { Catalog } from '@/types/catalog.types';
import type { Files } from '@/types/device.types';
import type { Services } from '@/types/services.types';
import { checkCatalogReplacement } from '@/utils/catalog/check-catalog-replacement';
import { parseCatalog } from '@/utils/catalog/parse-catalog';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

const CATALOG_FILE_NAME = 'catalog.json';
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Resolves to null unless `text` is a valid catalog that may replace the current one. */
async function parseReplacement(text: string): Promise<Catalog | null> {
  const result = await parseCatalog(text);
  if (result.status !== 'parsed') return null;
  // The comparison may load the bundled catalog, so it gets a task of its own.
  await waitMilliseconds(0);
  const { status } = checkCatalogReplacement(getCurrentCatalog(), result.catalog);
  return status === 'accepted' ? result.catalog : null;
}

/** Activates the cached download. One that is damaged, or superseded by an app update, is deleted. */
export async function restoreCatalog(files: Files): Promise<void> {
  if (useCatalogStore.getState().downloadedCatalog) return;
  const text = await files.readFile(CATALOG_FILE_NAME, 'utf8');
  if (text === null) return;
  const downloadedCatalog = await parseReplacement(text);
  if (downloadedCatalog) useCatalogStore.setState({ downloadedCatalog });
  else await files.deleteFile(CATALOG_FILE_NAME);
}

/** Asks the server for a newer catalog if a day has passed. It rejects if the request or a write fails. */
export async function refreshCatalog({
  api,
  clock,
  files,
}: Pick<Services, 'api' | 'clock' | 'files'>): Promise<void> {
  const now = clock.getNow();
  const storedCheck = catalogCheckStore.getValue();
  // After an app update or a lost file, the stored ETag no longer describes what the app has.
  const lastCheck = storedCheck?.revision === getCurrentCatalog().revision ? storedCheck : null;
  if (lastCheck && Math.abs(now.getTime() - Date.parse(lastCheck.checkedAt)) < CHECK_INTERVAL_MS) {
    return;
  }

  const download = await api.fetchCatalog(lastCheck?.etag ?? null);
  const downloadedCatalog = download && (await parseReplacement(download.text));
  if (downloadedCatalog) {
    // Written first, so that no palette can hold an id that the next launch lacks.
    await files.writeFile(CATALOG_FILE_NAME, download.text, 'utf8');
    useCatalogStore.setState({ downloadedCatalog });
  }
  // A refused download keeps its ETag too, so that it is not downloaded again.
  await catalogCheckStore.updateValue(() => ({
    checkedAt: now.toISOString(),
    etag: (download ?? lastCheck)?.etag ?? null,
    revision: getCurrentCatalog().revision,
  }));
}
