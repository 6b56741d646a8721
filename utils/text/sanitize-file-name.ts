/** At four UTF-8 bytes each, this stays under the 255-byte limit of APFS and ext4. */
const MAX_STEM_LENGTH = 60;

/** Replaces what a file system or a file URL would misread. `fileName` must have an extension. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName.slice(0, extensionIndex).replace(/[^\p{L}\p{M}\p{N}&'’()_-]+/gu, ' ');
  const shortStem = [...stem.trim()].slice(0, MAX_STEM_LENGTH).join('');
  return (shortStem || 'Untitled') + fileName.slice(extensionIndex);
}
