import { useRecord } from '@/hooks/useRecord';
import { projectStore } from '@/store/project-store';
import type { Palette } from '@/types/palette.types';
import { formatPaletteSubtitle } from '@/utils/palettes/format-palette-subtitle';

export function usePaletteSubtitle(palette: Palette): string {
  const project = useRecord(projectStore, palette.projectId);
  return formatPaletteSubtitle(palette, project?.name);
}
