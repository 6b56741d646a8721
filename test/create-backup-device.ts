import { importBackup } from '@/hooks/backup/import-backup';
import { hydrateStores } from '@/store/hydrate-stores';
import { createMemoryFiles } from '@/test/create-memory-files';
import { createMemoryStorage } from '@/test/create-memory-storage';

/** Hydrates every store from an empty storage, and returns the services that a backup uses. */
export async function createBackupDevice() {
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  const beforeWrite = jest.fn();
  const interceptWrite =
    (write) =>
    async (...parameters) => {
      beforeWrite();
      await write(...parameters);
    };
  await hydrateStores({ ...storage, multiSet: interceptWrite(storage.multiSet) });
  const services = {
    clock: { getNow: () => new Date(2027, 2, 14, 12) },
    dialogs: { askChoice: jest.fn() },
    files: { ...files, writeFile: interceptWrite(files.writeFile) },
    sharing: { shareFile: jest.fn() },
  };

  return {
    ...services,
    /** Called before each write to storage or files. Make it throw to fail that write. */
    beforeWrite,
    importText: (text: string) =>
      importBackup({
        ...services,
        documentPicker: { pickTextFile: async () => ({ status: 'picked', text }) },
      }),
    /** Everything persisted, with the random part of each logo's name removed. */
    takeSnapshot: () =>
      JSON.stringify([...storage.entries, ...files.contents]).replace(/logo-[\w-]+/g, 'logo'),
  };
}
