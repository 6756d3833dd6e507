import { z } from 'zod';

import { parseShape } from '../../info/importError';
import type { InfoDraft } from '../../info/items';
import type { FeedFormat } from '../feedFormat';
import { TRANSPORT_DEPARTMENT } from '../lookups/publishers';
import { parseDateTime } from '../parsing/dates';
import { toPosition } from '../parsing/positions';
import {
  createParsedSchema,
  feedTextSchema,
  requiredTextSchema,
  toBilingual,
  toOptionalBilingual,
} from '../parsing/text';
import { parseXmlFile, repeatElement } from '../parsing/xml';
import { interpretTrafficMessage } from './trafficMessage';

/** `ReferenceDate` is the file's time and `CurrentStatus` is not the road's, so neither is read. */
const olderMessageSchema = z
  .object({
    msgID: requiredTextSchema,
    ChinText: feedTextSchema,
    EngText: feedTextSchema,
  })
  .refine((message) => message.ChinText || message.EngText, 'no text in either language')
  .transform((message): InfoDraft => {
    const body = toBilingual(message.ChinText, message.EngText);
    return { kind: 'traffic', id: message.msgID, body, ...interpretTrafficMessage(body) };
  });

const newerMessageSchema = z
  .object({
    INCIDENT_NUMBER: requiredTextSchema,
    INCIDENT_STATUS_EN: feedTextSchema,
    ANNOUNCEMENT_DATE: createParsedSchema(parseDateTime, 'a date and time'),
    LOCATION_CN: feedTextSchema,
    LOCATION_EN: feedTextSchema,
    DIRECTION_CN: feedTextSchema,
    DIRECTION_EN: feedTextSchema,
    DISTRICT_CN: feedTextSchema,
    DISTRICT_EN: feedTextSchema,
    CONTENT_CN: feedTextSchema,
    CONTENT_EN: feedTextSchema,
    LATITUDE: feedTextSchema,
    LONGITUDE: feedTextSchema,
  })
  .refine((message) => message.CONTENT_CN || message.CONTENT_EN, 'no text in either language')
  .transform((message): InfoDraft => {
    const { LOCATION_CN, LOCATION_EN, DIRECTION_CN, DIRECTION_EN } = message;
    const body = toBilingual(message.CONTENT_CN, message.CONTENT_EN);
    const location = toBilingual(
      LOCATION_CN && DIRECTION_CN ? `${LOCATION_CN}(往${DIRECTION_CN}方向)` : LOCATION_CN,
      LOCATION_EN && DIRECTION_EN ? `${LOCATION_EN} (${DIRECTION_EN} bound)` : LOCATION_EN,
    );
    // CLOSED is the state of the case, not of the road.
    const isOver = message.INCIDENT_STATUS_EN.toUpperCase() === 'CLOSED';
    return {
      kind: 'traffic',
      id: message.INCIDENT_NUMBER,
      body,
      district: toOptionalBilingual(message.DISTRICT_CN, message.DISTRICT_EN),
      validFrom: message.ANNOUNCEMENT_DATE,
      ...toPosition(message.LATITUDE, message.LONGITUDE),
      ...interpretTrafficMessage(body, location),
      ...(isOver && { status: 'cleared', closure: null }),
    };
  });

/** Strict, so that another document with such a root does not pass as a feed with no messages. */
const FEED_SCHEMAS = {
  body: z.strictObject({ message: repeatElement(olderMessageSchema) }),
  list: z.strictObject({ message: repeatElement(newerMessageSchema) }),
};

function getWording({ body }: InfoDraft): string {
  return (body?.en ?? body?.zh ?? '').replace(/\s/g, '');
}

export const tdTraffic: FeedFormat = {
  name: 'td-traffic',
  description: 'special traffic news: the older or the newer XML',
  kind: 'traffic',
  publisher: TRANSPORT_DEPARTMENT,
  cadence: 'live',
  canBeEmpty: true,
  parse(files) {
    const drafts = files.flatMap((file) => {
      const { root, content } = parseXmlFile(file, ['body', 'list']);
      return parseShape(FEED_SCHEMAS[root], content, file.name).message;
    });
    // The newer feed's copy of a message wins, and so does an incident's latest update.
    const dated = drafts
      .filter((draft) => draft.validFrom)
      .sort((left, right) => String(left.validFrom).localeCompare(String(right.validFrom)));
    const datedWordings = new Set(dated.map(getWording));
    return [...dated, ...drafts.filter((draft) => !datedWordings.has(getWording(draft)))];
  },
};
