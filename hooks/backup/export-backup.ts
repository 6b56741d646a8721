import { format } from 'date-fns/format';
import { collectBackup } from '@/hooks/backup/collect-backup';
import type { Dialogs } from '@/types/device.types';
import type { Services } from '@/types/services.types';
import { serializeBackup } from '@/utils/backup/serialize-backup';
import { formatCount } from '@/utils/text/format-count';

type ExportServices = Pick<Services, 'clock' | 'dialogs' | 'files' | 'sharing'>;

/** Opens the share sheet once for each file. The sheet does not report whether it was saved. */
export async function exportBackup({
  clock,
  dialogs,
  files,
  sharing,
}: ExportServices): Promise<void> {
  const now = clock.getNow();
  const { backup, omittedLogoCount } = await collectBackup(files, now);
  if (omittedLogoCount > 0 && !(await askToOmitLogos(dialogs, omittedLogoCount))) return;

  const contents = await serializeBackup(backup);
  const isMultipart = contents.length > 1;
  const stem = `Swatchlight backup ${format(now, 'yyyy-MM-dd')}`;
  for (const [index, content] of contents.entries()) {
    const partLabel = `${index + 1} of ${contents.length}`;
    if (isMultipart && !(await askToSharePart(dialogs, partLabel))) return;
    await sharing.shareFile({
      fileName: isMultipart ? `${stem} (${partLabel}).json` : `${stem}.json`,
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    });
  }
}

function askToOmitLogos(dialogs: Dialogs, logoCount: number): Promise<string | null> {
  return dialogs.askChoice({
    title: `We can’t read ${formatCount(logoCount, 'client logo')}`,
    message: 'The backup will hold everything else.',
    choices: [{ value: 'export', label: 'Export anyway' }],
  });
}

function askToSharePart(dialogs: Dialogs, partLabel: string): Promise<string | null> {
  return dialogs.askChoice({
    title: `Save file ${partLabel}`,
    message: 'Your work needs more than one file. Save them all for a complete backup.',
    choices: [{ value: 'share', label: 'Continue' }],
  });
}
