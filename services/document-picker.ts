import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import type { DocumentPicker, PickTextFileResult } from '@/types/document.types';

/** Android's file providers also report a JSON file as one of the two generic types. */
const MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

export const documentPicker: DocumentPicker = {
  pickTextFile: (maxSizeBytes) =>
    pickAndReadFile(maxSizeBytes).catch(() => ({ status: 'unreadable' })),
};

async function pickAndReadFile(maxSizeBytes: number): Promise<PickTextFileResult> {
  const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
  if (!assets) return { status: 'cancelled' };
  const [{ uri }] = assets;
  try {
    // A provider may report no size, so the copy is measured.
    const file = new File(uri);
    if (file.size > maxSizeBytes) return { status: 'too-large' };
    return { status: 'picked', text: await file.text() };
  } finally {
    deleteTemporaryFile(uri);
  }
}
