import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { combineDateAndTime, DAY_MS, toInstant, toMillis, type Instant } from '@/core/time';

import { cleanText } from '../feeds/parsing/text';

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

export function createTextParser(maxLength: number): (text: string) => string {
  return createArgumentParser(
    z.string().max(maxLength).transform(cleanText),
    `up to ${maxLength} characters`,
  );
}

/** An option that takes one of `choices`, in any letter case. */
export function createChoiceOption(
  flags: string,
  description: string,
  choices: readonly string[],
): Option {
  const choiceSchema = z
    .string()
    .transform((text) => choices.find((choice) => choice.toLowerCase() === text.toLowerCase()))
    .pipe(z.string());
  return new Option(flags, description)
    .choices(choices)
    .argParser(createArgumentParser(choiceSchema, `one of ${choices.join(', ')}`));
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
