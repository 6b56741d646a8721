import { BACKUP_FORMAT } from '@/constants/backup';
import type { BackupRejection } from '@/types/backup.types';
import { checkJsonStructure } from '@/utils/backup/check-json-structure';

/** A foreign file is refused in any case, so only its start is checked for deep nesting. */
const FOREIGN_SCAN_LENGTH = 4096;

type ParseJsonResult = { readonly status: 'parsed'; readonly json: unknown } | BackupRejection;

/** Parses the text of a file as JSON, or names the reason why it is none. */
export async function parseBackupJson(fileText: string): Promise<ParseJsonResult> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { status: 'rejected', reason: 'empty' };
  // Export escapes U+FFFD, so a literal one stands for bytes that were not UTF-8.
  if (text.includes('\uFFFD')) return { status: 'rejected', reason: 'unreadable' };

  const isForeign = !text.includes(BACKUP_FORMAT);
  const structure = await checkJsonStructure(isForeign ? text.slice(0, FOREIGN_SCAN_LENGTH) : text);
  if (structure === 'too-deep' || structure === 'too-large') {
    return { status: 'rejected', reason: structure };
  }
  if (isForeign) return { status: 'rejected', reason: 'foreign' };
  if (structure === 'truncated') return { status: 'rejected', reason: 'truncated' };
  try {
    return { status: 'parsed', json: JSON.parse(text) };
  } catch {
    return { status: 'rejected', reason: 'damaged' };
  }
}
