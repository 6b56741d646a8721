import { BACKUP_VERSION } from '@/constants/backup';
import type {
  BackupFile,
  BackupRecordByCollection,
  BackupRejection,
  CollectionName,
} from '@/types/backup.types';
import { headerSchema, RECORD_SCHEMAS, signatureSchema } from '@/utils/backup/backup-schemas';
import { parseBackupJson } from '@/utils/backup/parse-backup-json';
import { mapInTimeSlices } from '@/utils/time/map-in-time-slices';

type ParseBackupResult = { readonly status: 'valid'; readonly file: BackupFile } | BackupRejection;

class InvalidValueError extends Error {
  readonly path: readonly PropertyKey[];

  constructor(path: readonly PropertyKey[]) {
    super(`Invalid backup value at ${path.join('.')}`);
    this.path = path;
  }
}

/** Validates the whole of an untrusted file, yielding so that the UI stays responsive. */
export async function parseBackup(text: string): Promise<ParseBackupResult> {
  const result = await parseBackupJson(text);
  if (result.status === 'rejected') return result;

  const { data: signature } = signatureSchema.safeParse(result.json);
  if (!signature) return { status: 'rejected', reason: 'foreign' };
  if (typeof signature.version === 'number' && signature.version > BACKUP_VERSION) {
    return { status: 'rejected', reason: 'newer-version' };
  }
  try {
    return { status: 'valid', file: await parseFile(result.json as Record<string, unknown>) };
  } catch (error) {
    if (!(error instanceof InvalidValueError)) throw error;
    return { status: 'rejected', reason: 'damaged', path: error.path };
  }
}

async function parseFile(json: Record<string, unknown>): Promise<BackupFile> {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidValueError(header.error.issues[0].path);
  return {
    ...header.data,
    projects: await parseCollection('projects', json.projects),
    palettes: await parseCollection('palettes', json.palettes),
    rooms: await parseCollection('rooms', json.rooms),
    reminders: await parseCollection('reminders', json.reminders),
    scans: await parseCollection('scans', json.scans),
  };
}

function parseCollection<Name extends CollectionName>(
  name: Name,
  values: unknown,
): Promise<BackupRecordByCollection[Name][]> {
  if (!Array.isArray(values)) throw new InvalidValueError([name]);
  const ids = new Set<string>();
  return mapInTimeSlices(values, (value, index) => {
    const result = RECORD_SCHEMAS[name].safeParse(value);
    if (!result.success) throw new InvalidValueError([name, index, ...result.error.issues[0].path]);
    if (ids.has(result.data.id)) throw new InvalidValueError([name, index, 'id']);
    ids.add(result.data.id);
    return result.data;
  });
}
