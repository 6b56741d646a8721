import { useMembersByProject } from '@/hooks/projects/useMembersByProject';
import { useRecord } from '@/hooks/useRecord';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { roomStore } from '@/store/room-store';
import type { SpecContent } from '@/types/spec.types';

/** Returns null if no project has `projectId`. The order is that of the project's screen. */
export function useSpecContent(projectId: string): SpecContent | null {
  const project = useRecord(projectStore, projectId);
  const palettes = useMembersByProject(paletteStore).get(projectId) ?? [];
  const rooms = useMembersByProject(roomStore).get(projectId) ?? [];
  if (!project) return null;
  return { project, palettes: palettes.filter(({ colorIds }) => colorIds.length > 0), rooms };
}
