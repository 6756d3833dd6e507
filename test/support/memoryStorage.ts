/** A KeyValueStorage in memory. Set `failWrites` to make writes reject, as a full disk does. */
export function createMemoryStorage() {
  const values = new Map();
  const checkKeyCount = (keys) => {
    if (keys.length > 200) throw new Error(`${keys.length} keys in one storage call`);
  };
  const checkWritable = () => {
    if (storage.failWrites) throw new Error('Disk is full');
  };
  const storage = {
    values,
    failWrites: false,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      checkKeyCount(Object.keys(entries));
      checkWritable();
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      checkWritable();
      for (const key of keys) values.delete(key);
    },
    clear: async () => values.clear(),
  };
  return storage;
}

export function createMemorySecrets() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
