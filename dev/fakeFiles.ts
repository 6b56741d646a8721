import { fakeStorage } from '@/dev/fakeStorage';
import type { Files } from '@/types/device.types';

const KEY_PREFIX = 'dev/file/';

/** Keeps each file's content as it was written, so read it with the same encoding. */
export const fakeFiles: Files = {
  async readFile(fileName) {
    const [[, content]] = await fakeStorage.multiGet([KEY_PREFIX + fileName]);
    return content;
  },
  writeFile: (fileName, content) => fakeStorage.multiSet([[KEY_PREFIX + fileName, content]]),
  deleteFile: (fileName) => fakeStorage.multiRemove([KEY_PREFIX + fileName]),
};
