import type { Project } from '@/types/project.types';
import { normalizeName } from '@/utils/palettes/normalize-name';

/** The distinct client names, each in its first spelling. */
export function listClientNames(projects: readonly Pick<Project, 'clientName'>[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const { clientName } of projects) {
    if (!clientName) continue;
    const key = normalizeName(clientName);
    if (!nameByKey.has(key)) nameByKey.set(key, clientName);
  }
  return [...nameByKey.values()];
}
