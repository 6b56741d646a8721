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

/** Writes a new file, then passes its name to `saveRecord`. If that rejects, the file is deleted. */
export async function saveLogoFile(
  files: Files,
  pngBase64: string,
  saveRecord: (fileName: string) => Promise<void>,
): Promise<void> {
  const fileName = `logo-${createUuid()}.png`;
  await files.writeFile(fileName, pngBase64, 'base64');
  try {
    await saveRecord(fileName);
  } catch (error) {
    await deleteLogoFile(files, fileName);
    throw error;
  }
}

/** A failure at any step keeps the previous logo. */
export function saveClientLogo(files: Files, projectId: string, pngBase64: string): Promise<void> {
  return saveLogoFile(files, pngBase64, (fileName) =>
    replaceLogoFileName(files, projectId, fileName),
  );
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
