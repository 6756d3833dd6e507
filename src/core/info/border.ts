import type { InfoItemOf, QueueLevel } from '../contract/info';
import type { TaxiType } from '../contract/vehicle';
import type { Instant } from '../time';
import { isReportCurrent } from './freshness';
import { createOpenStateResolver, mayBeOpen, type OpenState } from './openingHours';
import { sortByKeys } from './sorting';

type BorderItem = InfoItemOf<'border'>;
type Queue = Extract<BorderItem, { type: 'queue' }>;

export interface Crossing extends Pick<BorderItem, 'id' | 'title' | 'body'> {
  openState: OpenState;
  /** Null where there is no report, or the crossing is not open. */
  queue: Queue | null;
  taxiTypes: TaxiType[] | null;
}

const STATUS_ORDER: OpenState['status'][] = ['open', 'unknown', 'closed', 'suspended'];
const MOVING_LEVELS: QueueLevel[] = ['normal', 'busy', 'veryBusy'];

export function hasQueueLevel(queue: Queue | null, level: QueueLevel): boolean {
  return queue?.arrival === level || queue?.departure === level;
}

/** Null where the report says neither that people are crossing nor that both halls are closed. */
function getReportedStatus(queue: Queue | null): 'open' | 'closed' | null {
  if (MOVING_LEVELS.some((level) => hasQueueLevel(queue, level))) return 'open';
  return queue?.arrival === 'closed' && queue.departure === 'closed' ? 'closed' : null;
}

/**
 * Joins crossings with their queue reports, open ones first. A current report can close a
 * crossing, as in a typhoon, but never opens one outside its timetable.
 */
export function listCrossings(
  items: readonly BorderItem[],
  now: number,
  reportedAt: Instant | null,
): Crossing[] {
  const resolveHours = createOpenStateResolver(now);
  const definitions = items.filter((item) => item.type === 'crossing');
  const queues = items.filter((item) => item.type === 'queue');
  const undefinedCrossings = queues
    .filter((queue) => !definitions.some(({ code }) => code === queue.code))
    .map((queue) => ({ ...queue, hours: null, taxiTypes: null }));

  const crossings = [...definitions, ...undefinedCrossings].map(
    ({ id, title, body, code, hours, taxiTypes }): Crossing => {
      const queue = queues.find((candidate) => candidate.code === code) ?? null;
      const scheduled = resolveHours(hours);
      const reportedStatus =
        isReportCurrent(reportedAt, now) && mayBeOpen(scheduled.status)
          ? getReportedStatus(queue)
          : null;
      const status = reportedStatus ?? scheduled.status;
      return {
        id,
        title,
        body,
        taxiTypes,
        openState: status === scheduled.status ? scheduled : { status, changesAt: null },
        queue: mayBeOpen(status) ? queue : null,
      };
    },
  );
  return sortByKeys(crossings, ({ openState }) => [STATUS_ORDER.indexOf(openState.status)]);
}
