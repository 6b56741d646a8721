import type { Project } from '@/types/project.types';
import { listClientNames } from '@/utils/projects/list-client-names';

const FREE_CLIENT_COUNT = 1;

/**
 * Whether saving `draft` raises the number of clients beyond the free one, which needs Plus.
 * A change that keeps the number is free, so projects stay editable after Plus ends.
 */
export function isAdditionalClient(
  projects: readonly Project[],
  draft: Partial<Pick<Project, 'id' | 'clientName'>>,
): boolean {
  const otherProjects = projects.filter(({ id }) => id !== draft.id);
  const nextCount = listClientNames([...otherProjects, draft]).length;
  return nextCount > Math.max(FREE_CLIENT_COUNT, listClientNames(projects).length);
}
