import type { RecordStore, StoredRecord } from '@/store/create-record-store';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanStore } from '@/store/scan-store';
import { settingsStore } from '@/store/settings-store';
import { tasteStore } from '@/store/taste-store';
import type { Backup, BackupRecordByCollection } from '@/types/backup.types';
import type { Files } from '@/types/device.types';
import { isLogoPng } from '@/utils/backup/is-logo-png';

interface CollectedBackup {
  readonly backup: Backup;
  /** Logo files that are missing or damaged. Their projects are exported without a logo. */
  readonly omittedLogoCount: number;
}

/** Reads the stores and logo files. `serializeBackup` strips the fields that belong to the device. */
export async function collectBackup(files: Files, now: Date): Promise<CollectedBackup> {
  const projects: BackupRecordByCollection['projects'][] = [];
  let omittedLogoCount = 0;
  for (const project of listOldestFirst(projectStore)) {
    const logoPngBase64 = project.clientLogoUri && (await readLogo(files, project.clientLogoUri));
    if (project.clientLogoUri && !logoPngBase64) omittedLogoCount++;
    projects.push({ ...project, logoPngBase64 });
  }
  const backup = {
    exportedAt: now.toISOString(),
    settings: settingsStore.getValue(),
    likedColorIds: tasteStore.getValue().likedColorIds,
    projects,
    palettes: listOldestFirst(paletteStore),
    rooms: listOldestFirst(roomStore),
    reminders: listOldestFirst(reminderStore),
    scans: listOldestFirst(scanStore),
  };
  return { backup, omittedLogoCount };
}

function listOldestFirst<Item extends StoredRecord>(store: RecordStore<Item>): Item[] {
  return store.listRecords().slice().reverse();
}

async function readLogo(files: Files, fileName: string): Promise<string | undefined> {
  const base64 = await files.readFile(fileName, 'base64');
  return base64 && isLogoPng(base64) ? base64 : undefined;
}
