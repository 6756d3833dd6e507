import type { KeyValueStorage } from './keyValueStorage';
import { createTaskQueue } from './taskQueue';

/** Drops writes after `close`, so that a late network reply cannot refill an erased database. */
export function createClosableStorage(
  storage: KeyValueStorage,
): KeyValueStorage & { close(): Promise<void> } {
  const enqueue = createTaskQueue();
  let isClosed = false;
  return {
    getItem: (key) => storage.getItem(key),
    getMany: (keys) => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeMany: (keys) => storage.removeMany(keys),
    clear: () => storage.clear(),
    async setMany(entries) {
      if (!isClosed) await enqueue(() => storage.setMany(entries));
    },
    close() {
      isClosed = true;
      return enqueue(() => Promise.resolve());
    },
  };
}
