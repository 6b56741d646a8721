import type { ProjectMember } from '@/types/project.types';

/** Groups palettes or rooms by `projectId`, keeping their order. */
export function groupByProject<Member extends ProjectMember>(
  members: readonly Member[],
): ReadonlyMap<string, readonly Member[]> {
  const membersByProjectId = new Map<string, Member[]>();
  for (const member of members) {
    if (!member.projectId) continue;
    const group = membersByProjectId.get(member.projectId);
    if (group) group.push(member);
    else membersByProjectId.set(member.projectId, [member]);
  }
  return membersByProjectId;
}
