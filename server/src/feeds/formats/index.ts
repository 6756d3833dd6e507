import type { FeedFormat } from '../feedFormat';
import { fehdToilets } from './fehdToilets';
import { hkiaArrivals } from './hkiaArrivals';
import { holidays } from './holidays';
import { immdQueues } from './immdQueues';
import { lcsdEvents } from './lcsdEvents';
import { tdJourneyTimes } from './tdJourneyTimes';
import { tdStands } from './tdStands';
import { tdTraffic } from './tdTraffic';

export const FEED_FORMATS: readonly FeedFormat[] = [
  tdTraffic,
  hkiaArrivals,
  tdJourneyTimes,
  immdQueues,
  fehdToilets,
  tdStands,
  lcsdEvents,
  holidays,
];
