import {
  saveImportedPalettes,
  saveImportedProjects,
  saveImportedScans,
} from '@/hooks/backup/imported-record-writes';
import { mergeCollection } from '@/hooks/backup/merge-collection';
import { mergeLikes, mergeSettings } from '@/hooks/backup/merge-preferences';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanStore } from '@/store/scan-store';
import type { Backup, ImportSummary } from '@/types/backup.types';
import type { Files } from '@/types/device.types';
import { isNewerPalette, isRetakenScan } from '@/utils/backup/replacement-rules';

/** `backup` must come from `parseBackup`. If a write rejects, nothing is lost and a retry resumes. */
export async function mergeBackup(
  files: Files,
  backup: Backup,
  newerPaletteAction: 'replace' | 'keep',
): Promise<ImportSummary> {
  const projects = await mergeCollection(backup, {
    name: 'projects',
    store: projectStore,
    saveRecords: (records) => saveImportedProjects(files, records),
  });
  const palettes = await mergeCollection(backup, {
    name: 'palettes',
    store: paletteStore,
    shouldReplace: newerPaletteAction === 'replace' ? isNewerPalette : undefined,
    saveRecords: saveImportedPalettes,
  });
  const rooms = await mergeCollection(backup, {
    name: 'rooms',
    store: roomStore,
    saveRecords: roomStore.saveRecords,
  });
  const reminders = await mergeCollection(backup, {
    name: 'reminders',
    store: reminderStore,
    saveRecords: reminderStore.saveRecords,
  });
  const scans = await mergeCollection(backup, {
    name: 'scans',
    store: scanStore,
    shouldReplace: isRetakenScan,
    saveRecords: saveImportedScans,
  });

  const results = [projects, palettes, rooms, reminders, scans];
  return {
    addedCounts: {
      projects: projects.addedCount,
      palettes: palettes.addedCount,
      rooms: rooms.addedCount,
      reminders: reminders.addedCount,
      scans: scans.addedCount,
    },
    replacedCount: results.reduce((sum, { replacedCount }) => sum + replacedCount, 0),
    keptLabels: results.flatMap(({ keptLabels }) => keptLabels),
    addedLikeCount: await mergeLikes(backup.likedColorIds),
    ...(await mergeSettings(backup.settings)),
  };
}
