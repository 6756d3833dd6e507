import { z } from 'zod';

import {
  allowNull,
  amountSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from './fields';

export const BOOKING_STATUSES = ['upcoming', 'done', 'cancelled'] as const;
export const PRICE_MODES = ['fixed', 'hourly', 'none'] as const;
export const REMINDER_MINUTES = [0, 15, 30, 60] as const;

export const MAX_ADDRESS_LENGTH = 300;
/** Large enough to keep a whole pasted message. */
export const MAX_BOOKING_NOTE_LENGTH = 10_240;

export const bookingDetailsSchema = z.object({
  passengerName: createTextSchema(MAX_NAME_LENGTH),
  passengerPhone: allowNull(createTextSchema(MAX_PHONE_LENGTH)),
  pickupAt: instantSchema,
  pickupAddress: createTextSchema(MAX_ADDRESS_LENGTH).trim().min(1),
  dropoffAddress: allowNull(createTextSchema(MAX_ADDRESS_LENGTH)),
  priceHkd: allowNull(amountSchema),
  priceMode: z.enum(PRICE_MODES).default('none'),
  flightNo: allowNull(createTextSchema(12)),
  /** The arrival that `pickupAt` allows for. Null means the scheduled one. */
  flightArrivalAt: allowNull(instantSchema),
  note: allowNull(createTextSchema(MAX_BOOKING_NOTE_LENGTH)),
  reminderMin: z.literal(REMINDER_MINUTES),
});

const bookingSchema = bookingDetailsSchema
  .extend({
    id: idSchema,
    status: z.enum(BOOKING_STATUSES),
    /** The stamp of `status` alone, so that a stale edit of another field cannot undo a Cancel. */
    statusUpdatedAt: instantSchema.nullish(),
    updatedAt: instantSchema,
    deletedAt: z.null().default(null),
  })
  .transform((booking) => ({
    ...booking,
    statusUpdatedAt: booking.statusUpdatedAt ?? booking.updatedAt,
  }));

/** A deleted booking keeps nothing about its passenger. */
const bookingTombstoneSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema,
});

export const bookingRecordSchema = z.union([bookingSchema, bookingTombstoneSchema]);

export type BookingDetails = z.output<typeof bookingDetailsSchema>;
export type Booking = z.output<typeof bookingSchema>;
export type BookingRecord = z.output<typeof bookingRecordSchema>;

export function isLiveBooking(record: BookingRecord): record is Booking {
  return record.deletedAt === null;
}
