import type { Hydratable } from '@/store/create-persistence';
import { settingsStore } from '@/store/settings-store';
import { useStorageHealthStore } from '@/store/storage-health-store';
import type { KeyValueStorage } from '@/types/device.types';

const PERSISTENT_STORES: readonly Hydratable[] = [settingsStore];

/** Loads every store from `storage`. It rejects if the storage cannot be read. */
export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const listedStorage = { ...storage, getAllKeys: async () => allKeys };
  const counts = await Promise.all(PERSISTENT_STORES.map((store) => store.hydrate(listedStorage)));
  useStorageHealthStore.setState({ unreadableCount: counts.reduce((sum, count) => sum + count) });
}
