import { createStore } from 'zustand/vanilla';
import { createValueStore, type ValueStore } from '@/store/create-value-store';
import type { EntitlementRecord } from '@/types/billing.types';
import { entitlementRecordSchema } from '@/utils/billing/entitlement-record-schema';

const persistedStore = createValueStore('entitlement', entitlementRecordSchema.nullable(), {
  initialValue: null,
});
const memoryStore = createStore(() => ({ record: persistedStore.getValue() }));

/**
 * A cache of the app store's entitlement, null before the first check. Unlike other stores it changes
 * memory first and never rejects, so that a full disk neither withholds Plus nor prolongs it.
 */
export const entitlementStore: ValueStore<EntitlementRecord | null> = {
  subscribe: memoryStore.subscribe,
  getValue: () => memoryStore.getState().record,
  async hydrate(storage) {
    const unreadableCount = await persistedStore.hydrate(storage);
    memoryStore.setState({ record: persistedStore.getValue() });
    return unreadableCount;
  },
  async updateValue(update) {
    const record = update(memoryStore.getState().record);
    memoryStore.setState({ record });
    await persistedStore
      .updateValue(() => record)
      .catch((error: unknown) => console.warn('Entitlement record was not persisted', error));
  },
};
