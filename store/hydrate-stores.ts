import { catalogCheckStore } from '@/store/catalog-check-store';
import { colorsOfYearStore } from '@/store/colors-of-year-store';
import type { Hydratable } from '@/store/create-persistence';
import { dailyPaletteStore } from '@/store/daily-palette-store';
import { entitlementStore } from '@/store/entitlement-store';
import { orderContactStore } from '@/store/order-contact-store';
import { orderStore } from '@/store/order-store';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { scanStore } from '@/store/scan-store';
import { settingsStore } from '@/store/settings-store';
import { useStorageHealthStore } from '@/store/storage-health-store';
import { tasteStore } from '@/store/taste-store';
import { torchCalibrationStore } from '@/store/torch-calibration-store';
import type { KeyValueStorage } from '@/types/device.types';

const PERSISTENT_STORES: readonly Hydratable[] = [
  catalogCheckStore,
  colorsOfYearStore,
  dailyPaletteStore,
  entitlementStore,
  orderContactStore,
  orderStore,
  paletteStore,
  projectStore,
  reminderStore,
  roomStore,
  scanQuotaStore,
  scanStore,
  settingsStore,
  tasteStore,
  torchCalibrationStore,
];

/** Loads every store from `storage`. It rejects if the storage cannot be read. */
export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const listedStorage = { ...storage, getAllKeys: async () => allKeys };
  const counts = await Promise.all(PERSISTENT_STORES.map((store) => store.hydrate(listedStorage)));
  useStorageHealthStore.setState({ unreadableCount: counts.reduce((sum, count) => sum + count) });
}
