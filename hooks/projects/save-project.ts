import { v4 as createUuid } from 'uuid';
import { projectStore } from '@/store/project-store';
import type { Clock } from '@/types/device.types';
import type { ProjectFields } from '@/utils/projects/project-schema';

/** Updates the project with `projectId`, or creates one if that is absent. Resolves to its id. */
export async function saveProject(
  clock: Clock,
  fields: ProjectFields,
  projectId?: string,
): Promise<string> {
  if (projectId) {
    await projectStore.updateRecord(projectId, (project) => ({ ...project, ...fields }));
    return projectId;
  }
  const id = createUuid();
  await projectStore.saveRecord({ ...fields, id, createdAt: clock.getNow().toISOString() });
  return id;
}
