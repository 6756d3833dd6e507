import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { TaxiType } from '@/core/contract/vehicle';

import { amount, instant } from '../database/columns';

export const fareTables = pgTable(
  'fare_tables',
  {
    taxiType: text().$type<TaxiType>().notNull(),
    version: text().notNull(),
    effectiveFrom: instant().notNull(),
    flagFallHkd: amount().notNull(),
    flagKm: doublePrecision().notNull(),
    stepMeters: integer().notNull(),
    waitStepMin: integer().notNull(),
    step1Hkd: amount().notNull(),
    thresholdHkd: amount().notNull(),
    step2Hkd: amount().notNull(),
    baggageHkd: amount().notNull(),
    animalHkd: amount().notNull(),
    bookingHkd: amount().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.taxiType, table.version] })],
);
