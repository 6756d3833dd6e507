import { z } from 'zod';

import type { FeedFormat } from '../feedFormat';
import { parseDate } from '../parsing/dates';
import { parseJsonFile } from '../parsing/inputFile';
import { createRowsSchema } from '../parsing/rows';
import { createParsedSchema, requiredTextSchema, tagLanguage } from '../parsing/text';

const holidaySchema = z.object({
  dtstart: z.tuple([createParsedSchema(parseDate, 'a date')], z.unknown()),
  summary: requiredTextSchema,
});

const calendarSchema = z.object({
  vcalendar: z.array(z.object({ vevent: createRowsSchema(holidaySchema) })),
});

export const holidays: FeedFormat = {
  name: 'holidays',
  description: 'general holidays: the JSON in one or both languages',
  kind: 'holiday',
  publisher: { zh: '1823', en: '1823' },
  cadence: 'daily',
  parse(files) {
    const entries = files
      .flatMap((file) => parseJsonFile(file, calendarSchema).vcalendar)
      .flatMap((calendar) => calendar.vevent);
    return [...Map.groupBy(entries, (entry) => entry.dtstart[0])].map(([date, editions]) => ({
      kind: 'holiday',
      id: date,
      date,
      title: editions.reduce((title, { summary }) => ({ ...title, ...tagLanguage(summary) }), {}),
    }));
  },
};
