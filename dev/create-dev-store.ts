import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrators: (() => unknown)[] = [];

/** The state of a stand-in, kept under `dev/<name>` so that it survives a reload. */
export function createDevStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initialState, {
      name: `dev/${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  hydrators.push(store.persist.rehydrate);
  return store;
}

export async function hydrateDevStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}
