import { z } from 'zod';

import { normalizeFlightNumber } from '@/core/contract/flightNumber';
import type { FlightStatus } from '@/core/contract/info';
import { combineDateAndTime, formatIsoDate, HOUR_MS, toMillis, type Instant } from '@/core/time';

import { ImportError, parseShape } from '../../info/importError';
import type { InfoDraft } from '../../info/items';
import type { FeedFormat } from '../feedFormat';
import { describeOrigins } from '../lookups/airports';
import { addOneDay, findDates, parseClockTime } from '../parsing/dates';
import { parseJsonFile, type InputFile } from '../parsing/inputFile';
import { createRowsSchema } from '../parsing/rows';
import { createParsedSchema, feedTextSchema, requiredTextSchema } from '../parsing/text';

const MAX_EARLY_ARRIVAL_MS = 12 * HOUR_MS;
const KEPT_PAST_MS = 6 * HOUR_MS;

const STATUS_PATTERNS: [RegExp, FlightStatus][] = [
  [/^$/, 'scheduled'],
  [/^est at\b/i, 'estimated'],
  [/^landed\b/i, 'landed'],
  [/^at gate\b/i, 'atGate'],
  [/^cancelled\b/i, 'cancelled'],
  [/^delayed\b/i, 'delayed'],
];

const problemSchema = z.object({ problemNo: z.string().or(z.number()), message: z.string() });

const arrivalSchema = z.object({
  time: createParsedSchema(parseClockTime, 'a time'),
  flight: z.array(z.object({ no: requiredTextSchema })).min(1),
  status: feedTextSchema,
  origin: z.array(requiredTextSchema),
  baggage: feedTextSchema,
  hall: feedTextSchema,
});

const daysSchema = createRowsSchema(
  z.object({
    date: z.iso.date(),
    arrival: z.literal(true, 'expected arrivals, found departures'),
    cargo: z.literal(false, 'expected passenger flights, found cargo flights').optional(),
    list: createRowsSchema(arrivalSchema),
  }),
);

/** The time in `At gate 00:18 (01/03/2023)`. Without a date, it is on the scheduled day. */
function findStatusTime(statusText: string, scheduledAt: Instant): Instant | null {
  const time = parseClockTime(/\d{1,2}:\d{2}/.exec(statusText)?.[0] ?? '');
  if (time === null) return null;
  const [suffix] = findDates(statusText);
  if (suffix) return combineDateAndTime(suffix.date, time);
  const sameDay = combineDateAndTime(formatIsoDate(scheduledAt), time);
  const isNextDay = toMillis(scheduledAt) - toMillis(sameDay) > MAX_EARLY_ARRIVAL_MS;
  return isNextDay ? addOneDay(sameDay) : sameDay;
}

function buildFlight(date: string, arrival: z.output<typeof arrivalSchema>): InfoDraft {
  const flightNos = arrival.flight.map(({ no }) => normalizeFlightNumber(no) ?? no);
  const scheduledAt = combineDateAndTime(date, arrival.time);
  const status = STATUS_PATTERNS.find(([pattern]) => pattern.test(arrival.status))?.[1];
  return {
    kind: 'flight',
    id: `${date}T${arrival.time}-${flightNos[0]}`,
    title: describeOrigins(arrival.origin),
    flightNos,
    scheduledAt,
    estimatedAt: status ? findStatusTime(arrival.status, scheduledAt) : null,
    status: status ?? 'unknown',
    originCodes: arrival.origin,
    hall: arrival.hall || null,
    belt: arrival.baggage || null,
  };
}

function parseArrivals(file: InputFile): InfoDraft[] {
  const content = parseJsonFile(file, z.unknown());
  const problem = problemSchema.safeParse(content).data;
  if (problem) {
    throw new ImportError(
      `${file.name}: the airport's error ${problem.problemNo}: ${problem.message}`,
    );
  }
  return parseShape(daysSchema, content, file.name).flatMap(({ date, list }) =>
    list.map((arrival) => buildFlight(date, arrival)),
  );
}

export const hkiaArrivals: FeedFormat = {
  name: 'hkia-arrivals',
  description: 'passenger arrivals: the English JSON, one file for each day',
  kind: 'flight',
  publisher: { zh: '香港機場管理局', en: 'Airport Authority Hong Kong' },
  cadence: 'live',
  parse: (files) => files.flatMap(parseArrivals),
  reviewFetched: (items, now) =>
    items
      .filter((item) => item.kind === 'flight')
      .filter(
        ({ status, estimatedAt, scheduledAt }) =>
          status === 'delayed' || toMillis(estimatedAt ?? scheduledAt) >= now - KEPT_PAST_MS,
      ),
};
