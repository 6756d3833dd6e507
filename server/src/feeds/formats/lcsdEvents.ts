import { z } from 'zod';

import { ImportError, parseShape } from '../../info/importError';
import type { FeedFormat } from '../feedFormat';
import { findBigVenue } from '../lookups/bigVenues';
import { parseDate } from '../parsing/dates';
import { toPosition } from '../parsing/positions';
import {
  createParsedSchema,
  feedTextSchema,
  requiredTextSchema,
  toBilingual,
} from '../parsing/text';
import { parseXmlFile, repeatElement } from '../parsing/xml';
import { buildOccurrences } from './eventTimes';

const FILE_NAMES = { events: 'events.xml', venues: 'venues.xml', event_dates: 'eventDates.xml' };
/** The publisher's marker for an event without dates. */
const PLACEHOLDER_DATE = '2099-01-01';
const MAX_DATES_PER_EVENT = 4000;
const MAX_OCCURRENCE_COUNT = 200_000;

const eventsSchema = z.object({
  event: repeatElement(
    z
      .object({
        '@id': requiredTextSchema,
        titlec: feedTextSchema,
        titlee: feedTextSchema,
        predateC: feedTextSchema,
        predateE: feedTextSchema,
        progtimee: feedTextSchema,
        venueid: feedTextSchema,
      })
      .refine((event) => event.titlec || event.titlee, 'no title in either language'),
  ),
});

const venuesSchema = z.object({
  venue: repeatElement(
    z.object({
      '@id': requiredTextSchema,
      venuec: feedTextSchema,
      venuee: feedTextSchema,
      latitude: feedTextSchema,
      longitude: feedTextSchema,
    }),
  ).refine((venues) => venues.length > 0, 'no rows'),
});

const datesSchema = z.object({
  event: repeatElement(
    z.object({
      '@id': requiredTextSchema,
      indate: repeatElement(createParsedSchema(parseDate, 'a date'), MAX_DATES_PER_EVENT),
    }),
  ).refine((events) => events.length > 0, 'no rows'),
});

export const lcsdEvents: FeedFormat = {
  name: 'lcsd-events',
  description: 'events: events.xml, venues.xml and eventDates.xml, in any order',
  kind: 'event',
  publisher: { zh: '康樂及文化事務署', en: 'Leisure and Cultural Services Department' },
  cadence: 'daily',
  parse(files) {
    const documents = files.map((file) => ({
      name: file.name,
      ...parseXmlFile(file, ['events', 'venues', 'event_dates']),
    }));
    function readDocument<Value>(root: keyof typeof FILE_NAMES, schema: z.ZodType<Value>): Value {
      const [document, ...others] = documents.filter((candidate) => candidate.root === root);
      if (!document || others.length > 0) {
        const problem = document ? 'is given twice' : 'is missing';
        const expected = Object.values(FILE_NAMES).join(', ');
        throw new ImportError(`${FILE_NAMES[root]} ${problem}: expected ${expected}`);
      }
      return parseShape(schema, document.content, document.name);
    }

    const events = readDocument('events', eventsSchema).event;
    const venues = new Map(
      readDocument('venues', venuesSchema).venue.map((venue) => [venue['@id'], venue]),
    );
    const datesByEvent = new Map(
      readDocument('event_dates', datesSchema).event.map((event) => [event['@id'], event.indate]),
    );

    let occurrenceCount = 0;
    return events.map((event) => {
      const venue = venues.get(event.venueid);
      const bigVenue = findBigVenue(venue?.venuee ?? '');
      const dates = (datesByEvent.get(event['@id']) ?? []).filter(
        (date) => date < PLACEHOLDER_DATE,
      );
      const occurrences = buildOccurrences(dates, event.predateE, event.progtimee);
      occurrenceCount += occurrences.length;
      if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
        throw new ImportError(`The events have more than ${MAX_OCCURRENCE_COUNT} occurrences`);
      }
      return {
        kind: 'event',
        id: event['@id'],
        title: toBilingual(event.titlec, event.titlee),
        body: toBilingual(event.predateC, event.predateE),
        venue: toBilingual(venue?.venuec, venue?.venuee),
        venueSeats: bigVenue?.seats,
        occurrences,
        ...(toPosition(venue?.latitude, venue?.longitude) ?? bigVenue?.position),
      };
    });
  },
};
