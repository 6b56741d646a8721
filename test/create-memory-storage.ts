export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiSet: async (pairs: readonly (readonly [string, string])[]) => {
      for (const [key, value] of pairs) entries.set(key, value);
    },
    multiRemove: async (keys: readonly string[]) => {
      for (const key of keys) entries.delete(key);
    },
  };
}
