import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistence, type Hydratable } from '@/store/create-persistence';

const ROW_ID = 'value';

/** A write changes memory only after storage has accepted it, and rejects otherwise. */
export interface ValueStore<Value> extends Hydratable {
  subscribe(listener: () => void): () => void;
  getValue(): Value;
  updateValue(update: (value: Value) => Value): Promise<void>;
}

interface ValueStoreOptions<Value> {
  readonly initialValue: Value;
  /** Used when the stored value is unreadable. Defaults to `initialValue`. */
  readonly recoveryValue?: Value;
}

export function createValueStore<Value>(
  name: string,
  schema: ZodType<Value>,
  { initialValue, recoveryValue = initialValue }: ValueStoreOptions<NoInfer<Value>>,
): ValueStore<Value> {
  const store = createStore(() => ({ value: initialValue }));
  const { hydrate, runWrite } = createPersistence(name, schema, (rows, unreadableCount) => {
    const defaultValue = unreadableCount > 0 ? recoveryValue : initialValue;
    store.setState({ value: rows.length > 0 ? rows[0] : defaultValue });
  });

  return {
    hydrate,
    subscribe: store.subscribe,
    getValue: () => store.getState().value,
    updateValue: (update) =>
      runWrite(async (table) => {
        const value = update(store.getState().value);
        await table.writeRows([[ROW_ID, value]]);
        store.setState({ value });
      }),
  };
}
