import { useRecords } from '@/hooks/useRecords';
import type { RecordStore } from '@/store/create-record-store';
import type { ProjectMember } from '@/types/project.types';
import { groupByProject } from '@/utils/projects/group-by-project';

/** The palettes or rooms of each project, newest first, by project id. */
export function useMembersByProject<Member extends ProjectMember>(
  store: RecordStore<Member>,
): ReadonlyMap<string, readonly Member[]> {
  return groupByProject(useRecords(store));
}
