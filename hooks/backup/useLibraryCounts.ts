import { useRecords } from '@/hooks/useRecords';
import { useStoredValue } from '@/hooks/useStoredValue';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanStore } from '@/store/scan-store';
import { tasteStore } from '@/store/taste-store';
import type { CollectionName } from '@/types/backup.types';

export type LibraryCounts = Readonly<Record<CollectionName | 'likes', number>>;

export function useLibraryCounts(): LibraryCounts {
  return {
    projects: useRecords(projectStore).length,
    palettes: useRecords(paletteStore).length,
    rooms: useRecords(roomStore).length,
    reminders: useRecords(reminderStore).length,
    scans: useRecords(scanStore).length,
    likes: useStoredValue(tasteStore).likedColorIds.length,
  };
}
