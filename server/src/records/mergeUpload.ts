import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';
import { ensureAfter, MINUTE_MS, toInstant, type Instant } from '@/core/time';

const MAX_STAMP_LEAD_MS = MINUTE_MS;
const STAMP_FIELDS = ['updatedAt', 'endUpdatedAt', 'statusUpdatedAt'] as const;

interface Stamped extends Partial<Record<(typeof STAMP_FIELDS)[number], Instant>> {
  incomeLines?: Stamped[];
  expenseLines?: Stamped[];
}

function listStampedParts(record: Stamped): Stamped[] {
  return [record, ...(record.incomeLines ?? []), ...(record.expenseLines ?? [])];
}

function findLatestStamp(record: Stamped): Instant {
  let latest = '';
  for (const part of listStampedParts(record)) {
    for (const field of STAMP_FIELDS) {
      const stamp = part[field];
      if (stamp && stamp > latest) latest = stamp;
    }
  }
  return latest;
}

/**
 * Lowers stamps that are over a minute ahead, so that a phone with a fast clock cannot block later
 * edits. They stay above the stored ones, or a server clock that steps back would discard an edit.
 */
function capStamps<Value extends Stamped>(
  incoming: Value,
  stored: Value | undefined,
  now: number,
): Value {
  const clockLimit = toInstant(now + MAX_STAMP_LEAD_MS);
  if (findLatestStamp(incoming) <= clockLimit) return incoming;

  const limit = stored ? ensureAfter(clockLimit, findLatestStamp(stored)) : clockLimit;
  const capped = structuredClone(incoming);
  for (const part of listStampedParts(capped)) {
    for (const field of STAMP_FIELDS) {
      if ((part[field] ?? '') > limit) part[field] = limit;
    }
  }
  return capped;
}

/** The record to store when `incoming` arrives at the time `now`. */
export function mergeUpload<Kind extends RecordKind>(
  kind: Kind,
  stored: RecordByKind[Kind] | undefined,
  incoming: RecordByKind[Kind],
  now: number,
): RecordByKind[Kind] {
  const capped = capStamps(incoming, stored, now);
  return RECORD_RULES[kind].merge(stored ?? capped, capped);
}
