import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { isLiveBooking } from '@/core/contract/booking';
import { isOpenShift } from '@/core/shifts/openShifts';
import { DAY_MS, toMillis } from '@/core/time';

import type { Entry } from './entries';
import type { KeyValueStorage } from './keyValueStorage';
import { readOrQuarantine } from './quarantine';

export const LAUNCH_INDEX_KEY = 'launchIndex';

/** Shifts that started within this span, which covers this month and the last, load at launch. */
export const LAUNCH_WINDOW_MS = 63 * DAY_MS;

/** Lists the records that the first screen needs, so that launch does not scan the history. */
const launchIndexSchema = z.object({
  keys: z.array(z.string()),
  /** The latest clock reading by which `keys` was filtered. */
  filteredAt: z.number(),
});

type LaunchIndex = z.output<typeof launchIndexSchema>;

function isNeededAtLaunch(entry: Entry, now: number): boolean {
  switch (entry.kind) {
    case 'profile':
      return true;
    case 'vehicle':
      return entry.record.deletedAt === null;
    case 'shift':
      return isOpenShift(entry.record) || toMillis(entry.record.startAt) > now - LAUNCH_WINDOW_MS;
    case 'booking':
      return isLiveBooking(entry.record) && toMillis(entry.record.pickupAt) > now - 2 * DAY_MS;
  }
}

/** Ignores an index that was filtered while the clock was ahead: it lacks current records. */
export async function readLaunchIndex(
  storage: KeyValueStorage,
  now: number,
): Promise<LaunchIndex | undefined> {
  const index = await readOrQuarantine(storage, LAUNCH_INDEX_KEY, launchIndexSchema);
  return index && index.filteredAt <= now + DAY_MS ? index : undefined;
}

/** Returns `index` itself if its keys stay the same. Without one, `entries` must be complete. */
export function updateLaunchIndex(
  index: LaunchIndex | undefined,
  entries: ReadonlyMap<string, Entry>,
  changed: ReadonlyMap<string, Entry>,
  now: number,
): LaunchIndex {
  const candidates = new Set([...(index?.keys ?? entries.keys()), ...changed.keys()]);
  const keys = [...candidates].filter((key) => {
    const entry = changed.get(key) ?? entries.get(key);
    return entry !== undefined && isNeededAtLaunch(entry, now);
  });
  if (index && isEqual(keys, index.keys)) return index;
  return { keys, filteredAt: Math.max(now, index?.filteredAt ?? now) };
}
