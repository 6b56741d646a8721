/** The cache directory of the simulated phone, by file URI. */
export const cacheFiles = new Map<string, Buffer>();

let fileCount = 0;

export function writeCacheFile(content: Buffer) {
  const uri = `file:///cache/${fileCount++}`;
  cacheFiles.set(uri, content);
  return uri;
}

export function deleteTemporaryFile(uri: string) {
  cacheFiles.delete(uri);
}
