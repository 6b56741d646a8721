import { deleteProject } from '@/hooks/projects/delete-project';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { roomStore } from '@/store/room-store';
import { createMemoryFiles } from '@/test/create-memory-files';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

const project = createProjectRecord({ clientLogoUri: 'logo-1.png' });
const otherPalette = createPaletteRecord({ id: 'other', projectId: 'lake' });

async function seedProject() {
  const storage = createMemoryStorage();
  await Promise.all([paletteStore, projectStore, roomStore].map((store) => store.hydrate(storage)));
  await projectStore.saveRecord(project);
  await paletteStore.saveRecords([createPaletteRecord({ projectId: 'maple' }), otherPalette]);
  await roomStore.saveRecord(createRoom({ projectId: 'maple' }));
  return { storage, files: createMemoryFiles({ 'logo-1.png': 'logo' }) };
}

it('leaves kept palettes without a project', async () => {
  const { files } = await seedProject();

  await deleteProject(files, project, 'keep');

  expect(paletteStore.listRecords()).toEqual([otherPalette, createPaletteRecord()]);
});

it('deletes only the palettes of the project', async () => {
  const { files } = await seedProject();

  await deleteProject(files, project, 'delete');

  expect(paletteStore.listRecords()).toEqual([otherPalette]);
});

it('leaves the rooms without a project', async () => {
  const { files } = await seedProject();

  await deleteProject(files, project, 'delete');

  expect(roomStore.listRecords()).toEqual([createRoom()]);
});

it('deletes the logo file', async () => {
  const { files } = await seedProject();

  await deleteProject(files, project, 'keep');

  expect(files.contents.size).toBe(0);
});

it('changes nothing if the first write fails', async () => {
  const { storage, files } = await seedProject();
  const expected = new Map([...storage.entries, ...files.contents]);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Disk error'));

  await expect(deleteProject(files, project, 'delete')).rejects.toThrow('Disk error');

  expect(new Map([...storage.entries, ...files.contents])).toEqual(expected);
});

it('reports that the palettes remain if only their deletion fails', async () => {
  const { storage, files } = await seedProject();
  const { multiRemove } = storage;
  jest
    .spyOn(storage, 'multiRemove')
    .mockImplementationOnce(multiRemove)
    .mockRejectedValue(new Error('Disk error'));

  const actual = await deleteProject(files, project, 'delete');

  expect(actual).toBe('palettes-remain');
  expect(paletteStore.listRecords()).toHaveLength(2);
});
