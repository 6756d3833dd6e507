import { z } from 'zod';

import { isLiveBooking } from '@/core/contract/booking';
import { isOpenShift } from '@/core/shifts/openShifts';
import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';
import { DAY_MS, toMillis } from '@/core/time';

const UPLOAD_MARKS = ['pending', 'uploaded', 'refused'] as const;
export type UploadMark = (typeof UPLOAD_MARKS)[number];

/** A record as stored. The upload mark is in the same value, so the two cannot disagree. */
export interface EntryOf<Kind extends RecordKind> {
  kind: Kind;
  record: RecordByKind[Kind];
  upload: UploadMark;
}

export type Entry = { [Kind in RecordKind]: EntryOf<Kind> }[RecordKind];

const upload = z.enum(UPLOAD_MARKS);

export const entrySchema: z.ZodType<Entry> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('profile'), record: RECORD_RULES.profile.schema, upload }),
  z.object({ kind: z.literal('vehicle'), record: RECORD_RULES.vehicle.schema, upload }),
  z.object({ kind: z.literal('shift'), record: RECORD_RULES.shift.schema, upload }),
  z.object({ kind: z.literal('booking'), record: RECORD_RULES.booking.schema, upload }),
]);

export function toRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

export function getEntryKey<Kind extends RecordKind>({
  kind,
  record,
}: Pick<EntryOf<Kind>, 'kind' | 'record'>): string {
  return toRecordKey(kind, RECORD_RULES[kind].getId(record));
}

export function isRecordKey(key: string): boolean {
  return /^(profile|vehicle|shift|booking):/.test(key);
}

/** Shifts that started within this span, which covers this month and the last, load at launch. */
export const LAUNCH_WINDOW_MS = 63 * DAY_MS;

export function isNeededAtLaunch(entry: Entry, now: number): boolean {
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
