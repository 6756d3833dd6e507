import { and, eq, type SQL } from 'drizzle-orm';

import { bookingRecordSchema, type BookingRecord } from '@/core/contract/booking';

import type { Queryable } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';
import { mergeUpload } from './mergeUpload';
import { bookings } from './tables';
import type { UserWrite } from './userWrite';

export async function readBookings(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<BookingRecord[]> {
  const rows = await database
    .select()
    .from(bookings)
    .where(and(eq(bookings.userId, userId), condition));
  return rows.map((row) => bookingRecordSchema.parse(row));
}

export async function saveBooking(
  { transaction, ...owner }: UserWrite,
  incoming: BookingRecord,
  now: number,
): Promise<BookingRecord> {
  const [stored] = await readBookings(transaction, owner.userId, eq(bookings.id, incoming.id));
  const merged = mergeUpload('booking', stored, incoming, now);
  // Replacing every column is what erases the passenger's details in a tombstone.
  await transaction
    .insert(bookings)
    .values({ ...merged, ...owner })
    .onConflictDoUpdate({
      target: [bookings.userId, bookings.id],
      set: replaceAllColumns(bookings),
    });
  return merged;
}
