import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import {
  combineDateAndTime,
  DAY_MS,
  formatIsoDate,
  toInstant,
  toMillis,
  type Instant,
} from '@/core/time';

/** Year first only, because `1/2/2027` names two different days. */
const dayStartSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => (text.match(/\d+/g) ?? []).map((part) => part.padStart(2, '0')).join('-'))
  .pipe(z.iso.date())
  .transform((isoDate) => combineDateAndTime(isoDate, '00:00'));

export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  expected: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}

export const parseDayStart = createArgumentParser(
  dayStartSchema,
  'a real date with the year first, such as 2027-03-31',
);

function parseExpiry(text: string): Instant {
  const dayEnd = toMillis(parseDayStart(text)) + DAY_MS - 1;
  if (dayEnd < Date.now()) throw new InvalidArgumentError('Expected today or a later date.');
  return toInstant(dayEnd);
}

export function createUntilOption(): Option {
  return new Option('--until <date>', 'the last day, in Hong Kong (default: no end)').argParser(
    parseExpiry,
  );
}

export function describeExpiry(expiresAt: Instant | null): string {
  return expiresAt ? `until ${formatIsoDate(expiresAt)}` : 'with no end date';
}
