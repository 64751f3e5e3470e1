/** The AsyncStorage methods that the app and Firebase Authentication call. Each instance is one phone's storage. */
export function createFakeKeyValueStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
    async multiRemove(keys) {
      keys.forEach((key) => valuesByKey.delete(key));
    },
  };
}
