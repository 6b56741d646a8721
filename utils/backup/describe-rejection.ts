import { COLLECTION_NAMES, MAX_FILE_SIZE_BYTES, NOUN_BY_COLLECTION } from '@/constants/backup';
import type { BackupRejection, BackupRejectionReason } from '@/types/backup.types';

interface RejectionText {
  readonly title: string;
  readonly message: string;
}

const CHOOSE_ADVICE = 'Look for a file whose name starts with “Swatchlight backup”.';
const EXPORT_ADVICE = 'Try another copy, or export a new backup.';

const TEXT_BY_REASON: Readonly<Record<BackupRejectionReason, RejectionText>> = {
  empty: {
    title: 'This file is empty',
    message: 'If it’s in a cloud drive, let it finish downloading and try again.',
  },
  unreadable: {
    title: 'We can’t read this file',
    message:
      'It’s another kind of file, or it was saved again in an encoding other than UTF-8. Choose the backup as Swatchlight exported it.',
  },
  foreign: { title: 'This isn’t a Swatchlight backup', message: CHOOSE_ADVICE },
  truncated: {
    title: 'This backup is incomplete',
    message: 'Part of the file is missing. Download or copy it again, then import it.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: `Its text was changed after it was exported. ${EXPORT_ADVICE}`,
  },
  'too-large': {
    title: 'This file is too large',
    message: `It’s over ${MAX_FILE_SIZE_BYTES / 1_000_000} MB or holds more than a backup file can. ${CHOOSE_ADVICE}`,
  },
  'too-deep': {
    title: 'This file is nested too deeply',
    message: `It has more lists inside lists than any backup. ${EXPORT_ADVICE}`,
  },
  'newer-version': {
    title: 'This backup is from a newer version',
    message: 'Update Swatchlight on this phone, then import it again.',
  },
};

export function describeRejection({ reason, path }: BackupRejection): RejectionText {
  const text = TEXT_BY_REASON[reason];
  return path
    ? { ...text, message: `We can’t read ${describePath(path)}. ${EXPORT_ADVICE}` }
    : text;
}

function describePath([key, index, field]: readonly PropertyKey[]): string {
  const name = COLLECTION_NAMES.find((collectionName) => collectionName === key);
  if (!name || typeof index !== 'number') return `its “${String(key)}” entry`;
  const record = `${NOUN_BY_COLLECTION[name]} ${index + 1}`;
  if (field === undefined) return record;
  return field === 'logoPngBase64' ? `the logo of ${record}` : `“${String(field)}” in ${record}`;
}
