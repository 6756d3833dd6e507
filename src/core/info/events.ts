import type { InfoItemOf } from '../contract/info';
import { DAY_MS, formatIsoDate, MINUTE_MS, toInstant, toMillis } from '../time';
import { sortByKeys } from './sorting';

type EventItem = InfoItemOf<'event'>;
type Occurrence = EventItem['occurrences'][number];

/** The audience is still leaving, and looking for a ride, for this long after the end. */
const DISPERSAL_MS = 30 * MINUTE_MS;

const EVENT_GROUPS = ['bigToday', 'bigComing', 'otherToday', 'otherComing'] as const;

/** An event on the first of its dates that is not over. */
export interface EventListing {
  id: string;
  event: EventItem;
  group: (typeof EVENT_GROUPS)[number];
  date: string;
  /** Those of `date` that are not over. */
  occurrences: Occurrence[];
  laterDateCount: number;
}

/** An event without occurrences runs for its period of validity. */
function listOccurrences(event: EventItem, today: string): Occurrence[] {
  const { occurrences, validFrom, validTo } = event;
  if (occurrences.length > 0 || validFrom === null) return occurrences;
  const firstDate = formatIsoDate(validFrom);
  if (validTo === null || toMillis(validTo) - toMillis(validFrom) < DAY_MS) {
    return [{ date: firstDate, startAt: validFrom, endAt: validTo }];
  }
  const isRunning = firstDate < today && formatIsoDate(toMillis(validTo) - 1) >= today;
  return [{ date: isRunning ? today : firstDate, startAt: null, endAt: null }];
}

/** Big venues first, today's before coming ones. Within a date, the larger venue is first. */
export function listEvents(events: readonly EventItem[], now: number): EventListing[] {
  const today = formatIsoDate(now);
  const dispersedAt = toInstant(now - DISPERSAL_MS);

  const listings = events.flatMap((event): EventListing[] => {
    const remaining = listOccurrences(event, today).filter(({ date, endAt }) =>
      endAt ? endAt > dispersedAt : date >= today,
    );
    if (!remaining[0]) return [];
    const { date } = remaining[0];
    const listing = {
      id: event.id,
      event,
      group: `${event.venueSeats ? 'big' : 'other'}${date <= today ? 'Today' : 'Coming'}` as const,
      date,
      occurrences: remaining.filter((occurrence) => occurrence.date === date),
      laterDateCount: new Set(remaining.map((occurrence) => occurrence.date)).size - 1,
    };
    return [listing];
  });
  return sortByKeys(listings, ({ group, date, event, occurrences }) => [
    EVENT_GROUPS.indexOf(group),
    date,
    -(event.venueSeats ?? 0),
    occurrences[0]?.startAt ? 0 : 1,
    occurrences[0]?.startAt ?? '',
  ]);
}
