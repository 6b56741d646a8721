import { v4 as createUuid } from 'uuid';
import { projectStore } from '@/store/project-store';
import type { Files } from '@/types/device.types';

/** Never rejects: no record names the file any more, so a failure only wastes its space. */
export async function deleteLogoFile(files: Files, fileName: string | undefined): Promise<void> {
  if (!fileName) return;
  await files
    .deleteFile(fileName)
    .catch((error) => console.warn(`Deleting ${fileName} failed`, error));
}

/** Writes a new file and then the record, so that a failure at any step keeps the previous logo. */
export async function saveClientLogo(
  files: Files,
  projectId: string,
  pngBase64: string,
): Promise<void> {
  const fileName = `logo-${createUuid()}.png`;
  await files.writeFile(fileName, pngBase64, 'base64');
  try {
    await replaceLogoFileName(files, projectId, fileName);
  } catch (error) {
    await deleteLogoFile(files, fileName);
    throw error;
  }
}

export function removeClientLogo(files: Files, projectId: string): Promise<void> {
  return replaceLogoFileName(files, projectId, undefined);
}

async function replaceLogoFileName(
  files: Files,
  projectId: string,
  clientLogoUri: string | undefined,
): Promise<void> {
  const previousFileName = projectStore.getRecord(projectId)?.clientLogoUri;
  await projectStore.updateRecord(projectId, (project) => ({ ...project, clientLogoUri }));
  await deleteLogoFile(files, previousFileName);
}
