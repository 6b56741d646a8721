import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import { createMemoryStorage } from '@/test/create-memory-storage';

async function openStore(storage = createMemoryStorage()) {
  const store = createValueStore('count', z.number(), { initialValue: 2, recoveryValue: 0 });
  await store.hydrate(storage);
  return store;
}

it('has the initial value on a fresh install', async () => {
  expect((await openStore()).getValue()).toBe(2);
});

it('has the updated value after a restart', async () => {
  const storage = createMemoryStorage();

  await (await openStore(storage)).updateValue((count) => count - 1);

  expect((await openStore(storage)).getValue()).toBe(1);
});

it('has the recovery value when the stored one is unreadable', async () => {
  const store = await openStore(createMemoryStorage({ 'count/value': '{' }));

  expect(store.getValue()).toBe(0);
});
