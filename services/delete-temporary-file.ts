import { File } from 'expo-file-system';

/** Never throws: the system purges a cache file that is left behind. */
export function deleteTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(`Could not delete temporary file ${uri}`, error);
  }
}
