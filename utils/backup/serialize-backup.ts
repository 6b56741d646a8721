import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  MAX_PART_CHARACTER_COUNT,
  MAX_PART_RECORD_COUNT,
} from '@/constants/backup';
import type { Backup, CollectionName } from '@/types/backup.types';
import { headerSchema, RECORD_SCHEMAS } from '@/utils/backup/backup-schemas';
import { mapInTimeSlices } from '@/utils/time/map-in-time-slices';

interface Part {
  readonly linesByCollection: Record<CollectionName, string[]>;
  recordCount: number;
  characterCount: number;
}

/**
 * Returns the text of each file of the backup. There are several only where one would exceed the
 * import limits, so that a library of any size can be both exported and imported.
 */
export async function serializeBackup(backup: Backup): Promise<string[]> {
  const parts = [createPart()];
  for (const name of COLLECTION_NAMES) {
    await mapInTimeSlices<object, void>(backup[name], (record) =>
      appendLine(parts, name, stringifyValue(RECORD_SCHEMAS[name].parse(record))),
    );
  }
  return mapInTimeSlices(parts, (part, index) =>
    serializePart(backup, part, index + 1, parts.length),
  );
}

function createPart(): Part {
  return {
    linesByCollection: { projects: [], palettes: [], rooms: [], reminders: [], scans: [] },
    recordCount: 0,
    characterCount: 0,
  };
}

function appendLine(parts: Part[], name: CollectionName, line: string): void {
  let part = parts[parts.length - 1];
  if (
    part.recordCount === MAX_PART_RECORD_COUNT ||
    part.characterCount + line.length > MAX_PART_CHARACTER_COUNT
  ) {
    part = createPart();
    parts.push(part);
  }
  part.linesByCollection[name].push(line);
  part.recordCount++;
  part.characterCount += line.length;
}

function serializePart(backup: Backup, part: Part, partNumber: number, partCount: number): string {
  const signature = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  const header = headerSchema.parse({ ...backup, ...signature, partNumber, partCount });
  const members = [
    ...Object.entries(header).map(([key, value]) => `"${key}":${stringifyValue(value)}`),
    ...COLLECTION_NAMES.map((name) => `"${name}":[\n${part.linesByCollection[name].join(',\n')}]`),
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}

/** Escapes U+FFFD, which import takes as the sign of a wrong encoding. */
function stringifyValue(value: unknown): string {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}
