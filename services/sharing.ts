import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile, Sharing } from '@/types/device.types';
import { sanitizeFileName } from '@/utils/text/sanitize-file-name';

const UTI_BY_MIME_TYPE: Record<SharedFile['mimeType'], string> = {
  'image/png': 'public.png',
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
};

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    // The receiving app may read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, sanitizeFileName(fileName));
    file.create();
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
};
