import { z } from 'zod';

import type { InfoItemOf } from '@/core/contract/info';
import { toMillis } from '@/core/time';

import { parseShape } from '../../info/importError';
import type { InfoDraft } from '../../info/items';
import { CADENCES, type FeedFormat } from '../feedFormat';
import { describeJourneyOrigin, describeJourneyRoute } from '../lookups/journeyCodes';
import { TRANSPORT_DEPARTMENT } from '../lookups/publishers';
import { parseDateTime } from '../parsing/dates';
import { createParsedSchema, feedTextSchema, requiredTextSchema } from '../parsing/text';
import { parseXmlFile, repeatElement } from '../parsing/xml';

type Journey = Extract<InfoItemOf<'tunnel'>, { type: 'journey' }>;

const MINUTES_TYPE = '1';
const CODE_TYPE = '2';
const NOT_AVAILABLE = '-1';

const STATUS_CODES = new Map<string, Journey['status']>([
  ['1', 'congested'],
  ['3', 'closed'],
  ['4', 'unavailable'],
]);
const COLOUR_CODES = new Map<string, Journey['flow']>([
  ['1', 'heavy'],
  ['2', 'slow'],
  ['3', 'smooth'],
]);

function interpretReading(type: string, data: string): Pick<Journey, 'status' | 'minutes'> {
  if (type === NOT_AVAILABLE || data === NOT_AVAILABLE)
    return { status: 'unavailable', minutes: null };
  if (type === MINUTES_TYPE && /^\d{1,3}$/.test(data))
    return { status: 'timed', minutes: Number(data) };
  const status = type === CODE_TYPE ? STATUS_CODES.get(data) : undefined;
  return { status: status ?? 'unknown', minutes: null };
}

const rowSchema = z
  .object({
    LOCATION_ID: requiredTextSchema,
    DESTINATION_ID: requiredTextSchema,
    CAPTURE_DATE: createParsedSchema(parseDateTime, 'a date and time'),
    JOURNEY_TYPE: requiredTextSchema,
    JOURNEY_DATA: feedTextSchema,
    COLOUR_ID: feedTextSchema,
  })
  .transform((row): InfoDraft => ({
    kind: 'tunnel',
    type: 'journey',
    id: `${row.LOCATION_ID}-${row.DESTINATION_ID}`,
    originCode: row.LOCATION_ID,
    origin: describeJourneyOrigin(row.LOCATION_ID),
    destinationCode: row.DESTINATION_ID,
    flow: COLOUR_CODES.get(row.COLOUR_ID),
    capturedAt: row.CAPTURE_DATE,
    ...describeJourneyRoute(row.DESTINATION_ID),
    ...interpretReading(row.JOURNEY_TYPE, row.JOURNEY_DATA),
  }));

const listSchema = z.object({ jtis_journey_time: repeatElement(rowSchema) });

export const tdJourneyTimes: FeedFormat = {
  name: 'td-journey-times',
  description: 'journey time indicators: the XML',
  kind: 'tunnel',
  publisher: TRANSPORT_DEPARTMENT,
  cadence: 'live',
  parse: (files) =>
    files.flatMap((file) => {
      const { content } = parseXmlFile(file, ['jtis_journey_list']);
      return parseShape(listSchema, content, file.name).jtis_journey_time;
    }),
  reviewFetched(items, now) {
    const isFrozen = items.every(
      (item) =>
        'capturedAt' in item && now - toMillis(item.capturedAt) >= CADENCES.live.quietAfterMs,
    );
    return isFrozen ? [] : items;
  },
};
