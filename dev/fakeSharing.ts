import { toByteArray } from 'base64-js';
import type { Sharing } from '@/types/device.types';
import { sanitizeFileName } from '@/utils/text/sanitize-file-name';

/** Downloads the file in place of the share sheet. */
export const fakeSharing: Sharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const part = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    link.download = sanitizeFileName(fileName);
    link.click();
  },
};
