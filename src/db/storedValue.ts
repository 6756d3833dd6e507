import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import { readOrQuarantine } from './quarantine';
import { createTaskQueue } from './taskQueue';

/** The read side of a zustand store, as `useStore` takes it. */
export type ReadableState<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** A value that stays on this phone. Its state changes only after the write has succeeded. */
export interface StoredValue<Value> extends ReadableState<Value> {
  update(change: (current: Value) => Value): Promise<void>;
}

export async function openStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): Promise<StoredValue<Value>> {
  const stored = await readOrQuarantine(storage, key, schema);
  const { setState, ...readable } = createStore<Value>(() => stored ?? initialValue);
  const enqueue = createTaskQueue();
  return {
    ...readable,
    update: (change) =>
      enqueue(async () => {
        const next = change(readable.getState());
        await storage.setMany({ [key]: JSON.stringify(next) });
        setState(next, true);
      }),
  };
}
