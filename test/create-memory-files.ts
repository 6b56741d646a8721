export function createMemoryFiles(initialContents: Record<string, string> = {}) {
  const contents = new Map(Object.entries(initialContents));
  return {
    contents,
    readFile: async (fileName: string) => contents.get(fileName) ?? null,
    writeFile: async (fileName: string, content: string) => void contents.set(fileName, content),
    deleteFile: async (fileName: string) => void contents.delete(fileName),
  };
}
