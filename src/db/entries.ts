import { z } from 'zod';

import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';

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

/** Compiled, because the history load parses every record. */
export const entrySchema: z.ZodType<Entry> = z.compile(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('profile'), record: RECORD_RULES.profile.schema, upload }),
    z.object({ kind: z.literal('vehicle'), record: RECORD_RULES.vehicle.schema, upload }),
    z.object({ kind: z.literal('shift'), record: RECORD_RULES.shift.schema, upload }),
    z.object({ kind: z.literal('booking'), record: RECORD_RULES.booking.schema, upload }),
  ]),
);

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
