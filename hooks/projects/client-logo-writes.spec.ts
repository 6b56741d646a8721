import { removeClientLogo, saveClientLogo } from '@/hooks/projects/client-logo-writes';
import { projectStore } from '@/store/project-store';
import { createMemoryFiles } from '@/test/create-memory-files';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createProjectRecord } from '@/test/create-palette';

async function seedLogo() {
  const storage = createMemoryStorage();
  await projectStore.hydrate(storage);
  await projectStore.saveRecord(createProjectRecord({ clientLogoUri: 'logo-old.png' }));
  return { storage, files: createMemoryFiles({ 'logo-old.png': 'old' }) };
}

it('replaces the previous file', async () => {
  const { files } = await seedLogo();

  await saveClientLogo(files, 'maple', 'new');

  expect([...files.contents]).toEqual([[projectStore.getRecord('maple')?.clientLogoUri, 'new']]);
});

it('keeps only the previous file if the record fails to save', async () => {
  const { storage, files } = await seedLogo();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  await expect(saveClientLogo(files, 'maple', 'new')).rejects.toThrow('Disk full');

  expect([...files.contents]).toEqual([['logo-old.png', 'old']]);
});

it('removes the logo from the record and from the files', async () => {
  const { files } = await seedLogo();

  await removeClientLogo(files, 'maple');

  expect(projectStore.getRecord('maple')).toEqual(createProjectRecord());
  expect(files.contents.size).toBe(0);
});
