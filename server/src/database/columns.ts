import { customType } from 'drizzle-orm/pg-core';

import { toInstant, type Instant } from '@/core/time';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toInstant,
});

export const amount = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(10, 1)',
  fromDriver: Number,
});
