import { readFileSync } from 'node:fs';
import type { Backup } from '@/types/backup.types';

const SAMPLE_BACKUP_PATH = 'utils/backup/fixtures/backup-v1.json';

/** An 8 by 8 px navy square. */
export const LOGO_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWPQt/XBihiGlgQA8ocuAbGg/bcAAAAASUVORK5CYII=';

export function readSampleBackup() {
  return readFileSync(SAMPLE_BACKUP_PATH, 'utf8');
}

/** The logo with filler before its IEND chunk, to reach about `byteCount` bytes. */
export function createLargeLogo(byteCount: number) {
  const png = Buffer.from(LOGO_PNG_BASE64, 'base64');
  const filler = Buffer.alloc(byteCount, png);
  return Buffer.concat([png.subarray(0, -12), filler, png.subarray(-12)]).toString('base64');
}

export function createBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    exportedAt: '2027-01-07T18:00:00.000Z',
    settings: { unitSystem: null, studioName: '' },
    likedColorIds: [],
    projects: [],
    palettes: [],
    rooms: [],
    reminders: [],
    scans: [],
    ...overrides,
  };
}
