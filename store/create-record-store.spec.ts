import { z } from 'zod';
import { createRecordStore } from '@/store/create-record-store';
import { createMemoryStorage } from '@/test/create-memory-storage';

const noteSchema = z.object({ id: z.string(), createdAt: z.string(), count: z.number() });
const OLDER_NOTE = { id: 'b', createdAt: '2027-01-01T00:00:00.000Z', count: 0 };
const NEWER_NOTE = { id: 'a', createdAt: '2027-01-02T00:00:00.000Z', count: 0 };

async function openStore(storage = createMemoryStorage()) {
  const store = createRecordStore('note', noteSchema);
  const unreadableCount = await store.hydrate(storage);
  return { store, storage, unreadableCount };
}

it('stores each record under its own key with the format version', async () => {
  const { store, storage } = await openStore();

  await store.saveRecord(NEWER_NOTE);

  expect(JSON.parse(storage.entries.get('note/a'))).toEqual({ version: 1, data: NEWER_NOTE });
});

it('lists saved records newest first after a restart', async () => {
  const { store, storage } = await openStore();
  await store.saveRecords([NEWER_NOTE, OLDER_NOTE]);

  const { store: restartedStore } = await openStore(storage);

  expect(restartedStore.listRecords()).toEqual([NEWER_NOTE, OLDER_NOTE]);
});

it('applies both of two concurrent updates', async () => {
  const { store } = await openStore();
  await store.saveRecord(NEWER_NOTE);
  const incrementCount = () =>
    store.updateRecord('a', (note) => ({ ...note, count: note.count + 1 }));

  await Promise.all([incrementCount(), incrementCount()]);

  expect(store.getRecord('a')?.count).toBe(2);
});

it('does not restore a deleted record through a late update', async () => {
  const { store, storage } = await openStore();
  await store.saveRecord(NEWER_NOTE);

  await Promise.all([store.deleteRecords(['a']), store.updateRecord('a', (note) => note)]);

  expect(storage.entries.size).toBe(0);
});

it('rejects a failed write and leaves memory unchanged', async () => {
  const { store, storage } = await openStore();
  storage.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(store.saveRecord(NEWER_NOTE)).rejects.toThrow('disk full');

  expect(store.listRecords()).toEqual([]);
});

it('rejects a record that it could not read back', async () => {
  const { store } = await openStore();

  await expect(store.saveRecord({ ...NEWER_NOTE, count: NaN })).rejects.toThrow('count');
});

it('overwrites nothing after a failed read', async () => {
  const storage = createMemoryStorage({ 'note/a': 'stored text' });
  storage.multiGet = () => Promise.reject(new Error('database locked'));
  const store = createRecordStore('note', noteSchema);
  await expect(store.hydrate(storage)).rejects.toThrow('database locked');

  await expect(store.saveRecord(NEWER_NOTE)).rejects.toThrow('before a successful hydrate');

  expect(storage.entries.get('note/a')).toBe('stored text');
});

it.each([
  ['truncated', '{"version":1,"da'],
  ['invalid', '{"version":1,"data":{"id":"a"}}'],
  ['newer-version', JSON.stringify({ version: 2, data: NEWER_NOTE })],
])('loads the other records beside a %s one', async (_, text) => {
  const storage = createMemoryStorage({
    'note/a': text,
    'note/b': JSON.stringify({ version: 1, data: OLDER_NOTE }),
  });

  const { store, unreadableCount } = await openStore(storage);

  expect(store.listRecords()).toEqual([OLDER_NOTE]);
  expect(unreadableCount).toBe(1);
});

it('keeps a copy of an unreadable record whose key is written again', async () => {
  const { store, storage } = await openStore(createMemoryStorage({ 'note/a': '{"ver' }));

  await store.saveRecord(NEWER_NOTE);

  expect(storage.entries.get('unreadable/note/a')).toBe('{"ver');
});
