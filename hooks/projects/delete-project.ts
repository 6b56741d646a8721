import { deleteLogoFile } from '@/hooks/projects/client-logo-writes';
import type { RecordStore } from '@/store/create-record-store';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { roomStore } from '@/store/room-store';
import type { Files } from '@/types/device.types';
import type { Project, ProjectMember } from '@/types/project.types';

/**
 * Deletes the project's record first. If that rejects, nothing has changed. If a later step fails,
 * its palettes or rooms remain with a dangling `projectId`, which reads as no project.
 * `palettes-remain` means that `paletteAction` was `delete` and only the project was deleted.
 */
export async function deleteProject(
  files: Files,
  project: Project,
  paletteAction: 'keep' | 'delete',
): Promise<'deleted' | 'palettes-remain'> {
  await projectStore.deleteRecords([project.id]);

  const [paletteResult] = await Promise.allSettled([
    paletteAction === 'keep'
      ? detachMembers(paletteStore, project.id)
      : paletteStore.deleteRecords(listMembers(paletteStore, project.id).map(({ id }) => id)),
    detachMembers(roomStore, project.id),
    deleteLogoFile(files, project.clientLogoUri),
  ]);
  return paletteAction === 'delete' && paletteResult.status === 'rejected'
    ? 'palettes-remain'
    : 'deleted';
}

function listMembers<Member extends ProjectMember>(
  store: RecordStore<Member>,
  projectId: string,
): Member[] {
  return store.listRecords().filter((member) => member.projectId === projectId);
}

function detachMembers<Member extends ProjectMember>(
  store: RecordStore<Member>,
  projectId: string,
): Promise<void> {
  return store.saveRecords(
    listMembers(store, projectId).map((member) => ({ ...member, projectId: undefined })),
  );
}
