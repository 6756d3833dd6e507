import { Hono } from 'hono';

import { FEED_FORMATS } from '@server/feeds/formats';
import type { Feed } from '@server/feeds/settings';
import { startListener } from '@server/http/listen';

import { generateArrivals } from './arrivals';
import { generateEventDates, generateEvents, generateVenues } from './events';
import { generateStands, generateToilets } from './facilities';
import { generateHolidays } from './holidays';
import { generateJourneyTimes, generateQueues } from './readings';
import { generateTraffic } from './traffic';

type FileGenerator = (now: number, date: string) => string;

/** For each format, its files by path. */
const FEED_FILES: Record<string, Record<string, FileGenerator>> = {
  'td-traffic': { 'traffic.xml': generateTraffic },
  'hkia-arrivals': { 'arrivals/:date': generateArrivals },
  'td-journey-times': { 'journeys.xml': generateJourneyTimes },
  'immd-queues': { 'queues.json': generateQueues },
  'fehd-toilets': {
    'toilets_e.xml': (now) => generateToilets(now, 'en'),
    'toilets_c.xml': (now) => generateToilets(now, 'zh'),
  },
  'td-stands': { 'stands.geojson': generateStands },
  'lcsd-events': {
    'events.xml': generateEvents,
    'venues.xml': generateVenues,
    'eventDates.xml': generateEventDates,
  },
  holidays: {
    'holidays_en.json': (now) => generateHolidays(now, 'en'),
    'holidays_tc.json': (now) => generateHolidays(now, 'zh'),
  },
};

export interface FeedServer {
  feeds: Feed[];
  close(): Promise<void>;
}

/** Serves made-up data around `now()` in each publisher's format, on a free loopback port. */
export async function startFeedServer(now: () => number): Promise<FeedServer> {
  const app = new Hono();
  for (const [path, generate] of Object.values(FEED_FILES).flatMap((files) =>
    Object.entries(files),
  )) {
    app.get(`/${path}`, (context) =>
      context.body(generate(now(), context.req.param('date') ?? '')),
    );
  }
  const listener = await startListener(app, '127.0.0.1', 0);
  const feeds = FEED_FORMATS.map((format) => ({
    format,
    urls: Object.keys(FEED_FILES[format.name] ?? {}).map(
      (path) => `${listener.url}/${path.replace(':date', '{date}')}`,
    ),
  }));
  return { feeds, close: listener.close };
}
