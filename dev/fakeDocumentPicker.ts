import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '@/types/document.types';

/** Uses the browser's file chooser, since expo-file-system cannot read a file there. */
export const fakeDocumentPicker: DocumentPicker = {
  async pickTextFile(maxSizeBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxSizeBytes) return { status: 'too-large' };
    return { status: 'picked', text: await file.text() };
  },
};
