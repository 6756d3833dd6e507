import type { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';

const QUARANTINE_PREFIX = 'unreadable:';

export function isQuarantineKey(key: string): boolean {
  return key.startsWith(QUARANTINE_PREFIX);
}

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function decodeStoredText<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Moves an unreadable value, whole, to a key that nothing overwrites. */
export async function quarantineValue(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const sequence = (await storage.getAllKeys()).filter(isQuarantineKey).length;
  await storage.setMany({ [`${QUARANTINE_PREFIX}${sequence}:${key}`]: text });
  await storage.removeMany([key]);
}

/** Returns undefined for an absent value, and for an unreadable one once it is quarantined. */
export async function readOrQuarantine<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;
  const value = decodeStoredText(text, schema);
  if (value === undefined) await quarantineValue(storage, key, text);
  return value;
}
