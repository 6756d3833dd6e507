import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { readOrQuarantine } from './quarantine';

export type FormatUpgrade = (storage: KeyValueStorage) => Promise<void>;

const FORMAT_KEY = 'format';
const FIRST_FORMAT = 1;

/**
 * Append only: the step at index `n` turns format `n + 1` into format `n + 2`. A step must be
 * idempotent, because the app can be killed before its number is stored.
 */
const FORMAT_UPGRADES: readonly FormatUpgrade[] = [];

export async function upgradeFormat(
  storage: KeyValueStorage,
  upgrades: readonly FormatUpgrade[] = FORMAT_UPGRADES,
): Promise<void> {
  const latestFormat = FIRST_FORMAT + upgrades.length;
  const storedFormat = await readOrQuarantine(storage, FORMAT_KEY, z.int().min(FIRST_FORMAT));
  let format = storedFormat ?? FIRST_FORMAT;
  if (format > latestFormat) {
    throw new Error(`Store format ${format} is newer than supported format ${latestFormat}`);
  }
  if (storedFormat === undefined) await storage.setMany({ [FORMAT_KEY]: String(format) });
  for (const upgrade of upgrades.slice(format - FIRST_FORMAT)) {
    await upgrade(storage);
    format += 1;
    await storage.setMany({ [FORMAT_KEY]: String(format) });
  }
}
