import { File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import type { Files } from '@/types/device.types';

export const files: Files = {
  async readFile(fileName, encoding) {
    const file = new File(Paths.document, fileName);
    if (!file.exists) return null;
    return encoding === 'base64' ? file.base64() : file.text();
  },
  async writeFile(fileName, content, encoding) {
    const temporaryFile = new File(Paths.cache, createUuid());
    temporaryFile.create();
    temporaryFile.write(content, { encoding });
    await temporaryFile.move(new File(Paths.document, fileName), { overwrite: true });
  },
  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
