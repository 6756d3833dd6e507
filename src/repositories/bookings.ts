import { isLiveBooking, type Booking, type BookingDetails } from '@/core/contract/booking';
import { toInstant } from '@/core/time';
import type { RecordTransaction } from '@/db/recordStore';

import { RuleError, type RepositoryParts } from './parts';

export interface BookingRepository {
  /** The caller chooses `id`, so that a repeated save gives one booking. */
  create(id: string, details: BookingDetails): Promise<void>;
  update(id: string, changes: Partial<BookingDetails>): Promise<void>;
  setStatus(id: string, status: Booking['status']): Promise<void>;
  remove(id: string): Promise<void>;
}

async function requireBooking(transaction: RecordTransaction, id: string): Promise<Booking> {
  const entry = await transaction.get('booking', id);
  if (!entry || !isLiveBooking(entry.record)) throw new RuleError('recordMissing');
  return entry.record;
}

export function createBookingRepository({ records, now }: RepositoryParts): BookingRepository {
  return {
    create: (id, details) =>
      records.transact(async ({ get, put, createStamp }) => {
        const updatedAt = createStamp((await get('booking', id))?.record.updatedAt);
        put('booking', {
          ...details,
          id,
          status: 'upcoming',
          statusUpdatedAt: updatedAt,
          updatedAt,
          deletedAt: null,
        });
      }),

    update: (id, changes) =>
      records.transact(async (transaction) => {
        const booking = await requireBooking(transaction, id);
        if (Object.keys(changes).length === 0) return;
        const updatedAt = transaction.createStamp(booking.updatedAt);
        transaction.put('booking', { ...booking, ...changes, updatedAt });
      }),

    setStatus: (id, status) =>
      records.transact(async (transaction) => {
        const booking = await requireBooking(transaction, id);
        const statusUpdatedAt = transaction.createStamp(booking.statusUpdatedAt);
        transaction.put('booking', { ...booking, status, statusUpdatedAt });
      }),

    remove: (id) =>
      records.transact(async (transaction) => {
        const booking = await requireBooking(transaction, id);
        const updatedAt = transaction.createStamp(booking.updatedAt);
        transaction.put('booking', { id, updatedAt, deletedAt: toInstant(now()) });
      }),
  };
}
