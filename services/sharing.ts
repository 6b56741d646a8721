import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { v4 as createUuid } from 'uuid';
import type { SharedFile, Sharing } from '@/types/device.types';
import { sanitizeFileName } from '@/utils/text/sanitize-file-name';

const UTI_BY_MIME_TYPE: Record<SharedFile['mimeType'], string> = {
  'image/png': 'public.png',
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
};

let hasPurgedEarlierShares = false;

/** The receiving app may read a file long after the sheet closes, so only a later launch deletes it. */
function createShareDirectory(): Directory {
  const parentDirectory = new Directory(Paths.cache, 'shared');
  if (!hasPurgedEarlierShares && parentDirectory.exists) parentDirectory.delete();
  hasPurgedEarlierShares = true;
  const directory = new Directory(parentDirectory, createUuid());
  directory.create({ intermediates: true });
  return directory;
}

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const directory = createShareDirectory();
    const file = new File(directory, sanitizeFileName(fileName));
    file.create();
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
};
