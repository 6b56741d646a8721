import { MAX_FILE_SIZE_BYTES } from '@/constants/backup';
import { mergeBackup } from '@/hooks/backup/merge-backup';
import { paletteStore } from '@/store/palette-store';
import type { BackupRejection, CompletedImport } from '@/types/backup.types';
import type { Dialogs } from '@/types/device.types';
import type { Palette } from '@/types/palette.types';
import type { Services } from '@/types/services.types';
import { formatLabelList } from '@/utils/backup/format-label-list';
import { parseBackup } from '@/utils/backup/parse-backup';
import { isNewerPalette } from '@/utils/backup/replacement-rules';
import { formatCount } from '@/utils/text/format-count';

type ImportServices = Pick<Services, 'dialogs' | 'documentPicker' | 'files'>;

/** Picks, validates and merges a file. Resolves to null on cancel; rejects if a write fails. */
export async function importBackup({
  dialogs,
  documentPicker,
  files,
}: ImportServices): Promise<CompletedImport | BackupRejection | null> {
  const pickResult = await documentPicker.pickTextFile(MAX_FILE_SIZE_BYTES);
  if (pickResult.status === 'cancelled') return null;
  if (pickResult.status !== 'picked') return { status: 'rejected', reason: pickResult.status };

  const parseResult = await parseBackup(pickResult.text);
  if (parseResult.status === 'rejected') return parseResult;
  const { file } = parseResult;

  const newerPaletteAction = await askAboutNewerPalettes(dialogs, file.palettes);
  if (!newerPaletteAction) return null;
  const summary = await mergeBackup(files, file, newerPaletteAction);
  const { exportedAt, partNumber, partCount } = file;
  return { status: 'imported', summary, exportedAt, partNumber, partCount };
}

/** A later `updatedAt` does not show that the device's version has no edits of its own. */
async function askAboutNewerPalettes(
  dialogs: Dialogs,
  palettes: readonly Palette[],
): Promise<'replace' | 'keep' | null> {
  const labels = palettes.flatMap((imported) => {
    const stored = paletteStore.getRecord(imported.id);
    return stored && isNewerPalette(imported, stored) ? `“${stored.name}”` : [];
  });
  if (labels.length === 0) return 'keep';
  return dialogs.askChoice({
    title: `Replace ${formatCount(labels.length, 'palette')}?`,
    message: `The backup has a newer version of ${formatLabelList(labels)}. Everything else is imported either way.`,
    choices: [
      { value: 'keep', label: 'Keep this phone’s' },
      { value: 'replace', label: 'Replace', isDestructive: true },
    ],
  });
}
