import type { z } from 'zod';

import { isRecordKey } from './entries';
import { MAX_KEYS_PER_CALL, splitIntoBatches, type KeyValueStorage } from './keyValueStorage';

const QUARANTINE_PREFIX = 'unreadable:';
/** Before a quarantine key, marks that the driver has seen its report. */
const DISMISSED_PREFIX = 'dismissed:';

function isQuarantineKey(key: string): boolean {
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

/** The quarantine keys of records whose report the driver has not dismissed. */
export async function listUnreadableRecords(storage: KeyValueStorage): Promise<string[]> {
  const allKeys = await storage.getAllKeys();
  const dismissedKeys = new Set(allKeys.filter((key) => key.startsWith(DISMISSED_PREFIX)));
  return allKeys.filter(isQuarantineKey).filter((key) => {
    const originalKey = key.slice(key.indexOf(':', QUARANTINE_PREFIX.length) + 1);
    return isRecordKey(originalKey) && !dismissedKeys.has(DISMISSED_PREFIX + key);
  });
}

export async function dismissUnreadableRecords(storage: KeyValueStorage): Promise<void> {
  for (const keys of splitIntoBatches(await listUnreadableRecords(storage), MAX_KEYS_PER_CALL)) {
    await storage.setMany(Object.fromEntries(keys.map((key) => [DISMISSED_PREFIX + key, ''])));
  }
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
