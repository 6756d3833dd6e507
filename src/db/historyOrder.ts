import { getPeriod } from '@/core/periods';
import { toMillis } from '@/core/time';

import { getEntryKey, isRecordKey, type Entry } from './entries';

const MARKER_KEY = /^before:(\d+):(.+)$/;

/**
 * A key with an empty value that names the end of the month in which a shift started. The list of
 * keys alone then gives the order in which to load the history.
 */
export function getMonthMarkerKey(entry: Entry | undefined): string | undefined {
  if (entry?.kind !== 'shift') return undefined;
  return `before:${toMillis(getPeriod('month', entry.record.startAt).endAt)}:${getEntryKey(entry)}`;
}

export interface HistoryItem {
  key: string;
  /** This shift, and each one after it in the order, started before this time. */
  startedBefore: number;
}

/** The record keys among `allKeys`: shifts from the newest month to the oldest, then the rest. */
export function orderHistory(allKeys: readonly string[]): HistoryItem[] {
  const monthEnds = new Map<string, number>();
  for (const markerKey of allKeys) {
    const [, monthEnd, key] = MARKER_KEY.exec(markerKey) ?? [];
    // A shift that was moved has several markers. The latest is never too early.
    if (key) monthEnds.set(key, Math.max(Number(monthEnd), monthEnds.get(key) ?? 0));
  }
  const getUpperBound = (key: string): number =>
    monthEnds.get(key) ?? (key.startsWith('shift:') ? Number.MAX_VALUE : 0);
  return allKeys
    .filter(isRecordKey)
    .map((key) => ({ key, startedBefore: getUpperBound(key) }))
    .sort((first, second) => second.startedBefore - first.startedBefore);
}
