import { useSyncExternalStore } from 'react';
import type { ValueStore } from '@/store/create-value-store';

export function useStoredValue<Value>(store: ValueStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
