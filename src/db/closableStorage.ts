import type { KeyValueStorage } from './keyValueStorage';
import { createTaskQueue } from './taskQueue';

/** Drops writes after `close`, so that a late network reply cannot refill an erased database. */
export function createClosableStorage(
  storage: KeyValueStorage,
): KeyValueStorage & { close(): Promise<void> } {
  const enqueue = createTaskQueue();
  let isClosed = false;

  async function writeWhileOpen(write: () => Promise<void>): Promise<void> {
    if (!isClosed) await enqueue(write);
  }

  return {
    getItem: (key) => storage.getItem(key),
    getMany: (keys) => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany: (entries) => writeWhileOpen(() => storage.setMany(entries)),
    removeMany: (keys) => writeWhileOpen(() => storage.removeMany(keys)),
    clear: () => writeWhileOpen(() => storage.clear()),
    close() {
      isClosed = true;
      return enqueue(() => Promise.resolve());
    },
  };
}
