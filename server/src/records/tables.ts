import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { BOOKING_STATUSES, PRICE_MODES } from '@/core/contract/booking';
import { DRIVER_TYPES, LOCALES, THEME_CHOICES } from '@/core/contract/profile';
import { EXPENSE_KINDS, INCOME_METHODS } from '@/core/contract/shift';
import { FUELS, VEHICLE_TYPES } from '@/core/contract/vehicle';

import { users } from '../auth/tables';
import { amount, instant } from '../database/columns';

const syncColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The value of the user's change counter at this record's last write. */
  changeNumber: bigint({ mode: 'number' }).notNull(),
  updatedAt: instant().notNull(),
};

const recordColumns = { ...syncColumns, id: uuid().notNull(), deletedAt: instant() };

export const profiles = pgTable(
  'profiles',
  {
    ...syncColumns,
    displayName: text().notNull(),
    driverType: text({ enum: DRIVER_TYPES }).notNull(),
    licenceLast4: text(),
    phone: text(),
    locale: text({ enum: LOCALES }).notNull(),
    theme: text({ enum: THEME_CHOICES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns,
    plate: text().notNull(),
    type: text({ enum: VEHICLE_TYPES }).notNull(),
    seats: smallint().notNull(),
    fuel: text({ enum: FUELS }).notNull(),
    fleetName: text(),
    shiftRentHkd: amount(),
    isDefault: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const shifts = pgTable(
  'shifts',
  {
    ...recordColumns,
    /** No foreign key: a shift may be uploaded before its vehicle. */
    vehicleId: uuid(),
    vehiclePlate: text().notNull(),
    note: text(),
    startAt: instant().notNull(),
    endAt: instant(),
    endUpdatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('shifts_changes').on(table.userId, table.changeNumber),
    uniqueIndex('shifts_one_open')
      .on(table.userId)
      .where(sql`end_at is null`),
  ],
);

const lineColumns = {
  userId: uuid().notNull(),
  shiftId: uuid().notNull(),
  id: uuid().notNull(),
  amountHkd: amount().notNull(),
  at: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
};

export const incomeLines = pgTable(
  'income_lines',
  { ...lineColumns, method: text({ enum: INCOME_METHODS }).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.shiftId, table.id] }),
    foreignKey({
      columns: [table.userId, table.shiftId],
      foreignColumns: [shifts.userId, shifts.id],
    }).onDelete('cascade'),
    uniqueIndex('income_lines_one_live')
      .on(table.id, table.userId)
      .where(sql`deleted_at is null`),
  ],
);

export const expenseLines = pgTable(
  'expense_lines',
  { ...lineColumns, kind: text({ enum: EXPENSE_KINDS }).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.shiftId, table.id] }),
    foreignKey({
      columns: [table.userId, table.shiftId],
      foreignColumns: [shifts.userId, shifts.id],
    }).onDelete('cascade'),
  ],
);

/** Every column beyond `recordColumns` is null in a tombstone. */
export const bookings = pgTable(
  'bookings',
  {
    ...recordColumns,
    passengerName: text(),
    passengerPhone: text(),
    pickupAt: instant(),
    pickupAddress: text(),
    dropoffAddress: text(),
    priceHkd: amount(),
    priceMode: text({ enum: PRICE_MODES }),
    flightNo: text(),
    flightArrivalAt: instant(),
    note: text(),
    reminderMin: smallint(),
    status: text({ enum: BOOKING_STATUSES }),
    statusUpdatedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('bookings_changes').on(table.userId, table.changeNumber),
  ],
);
