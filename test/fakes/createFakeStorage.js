/** The `storage` service in memory. Tests read and seed `items` directly. */
export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    listKeys: async () => [...items.keys()],
    readItem: async (key) => items.get(key) ?? null,
    readItems: async (keys) => keys.map((key) => items.get(key) ?? null),
    async writeItem(key, text) {
      items.set(key, text);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
