import { HOUR_MS, MINUTE_MS, toWallClock } from '../time';
import { createDayNumber, getDayNumber, getDayStart } from './calendar';
import { fragment, pattern } from './patterns';
import type { Scanner } from './scanner';

const DATE = fragment`\d{1,4}[/.年-]\d{1,2}(?:[/.月-]\d{1,4}日?)?`;
const CLOCK = fragment`
  (?:[上下中]午|[早晚]上|凌晨|清晨|傍晚)? ?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`;
const SENDER = fragment`[^:\n]{1,40}:(?= |$|\D)`;

/** What WhatsApp puts before each copied or exported message, on iOS, Android and the web. */
const CHAT_HEADER = pattern`
  ^(?<stamp>\[${DATE},? ${CLOCK}\]|\[${CLOCK},? ${DATE}\]|\[${CLOCK}\]
  |(?=\d+\D\d+\D\d+,? )${DATE},? ${CLOCK} -) ?${SENDER}`;
const STAMP_DATE = pattern`${DATE}`;
const AFTER_NOON = pattern`p\.?m|[下中]午|晚`;
const BEFORE_NOON = pattern`a\.?m|上午|凌晨`;

/** The time at which the text at `index` was written, which 聽日 and "tonight" count from. */
export type GetSentTime = (index: number) => number;

function parseStamp(stamp: string, now: number): number {
  const [first = 0, second = 0, third = toWallClock(now).year()] =
    STAMP_DATE.exec(stamp)?.[0].match(/\d+/g)?.map(Number) ?? [];
  // The order follows the phone's region, so the latest reading that is not in the future wins.
  const days = [
    createDayNumber(third, second, first),
    createDayNumber(third, first, second),
    first > 31 ? createDayNumber(first, second, third) : null,
    createDayNumber(third - 1, second, first),
    createDayNumber(third - 1, first, second),
  ].filter((day): day is number => day !== null && day <= getDayNumber(now));
  if (days.length === 0) return now;

  let [hour = 0, minute = 0] = /\d+:\d+/.exec(stamp)?.[0].split(':').map(Number) ?? [];
  if (AFTER_NOON.test(stamp)) hour = (hour % 12) + 12;
  if (BEFORE_NOON.test(stamp)) hour %= 12;
  return getDayStart(Math.max(...days)) + hour * HOUR_MS + minute * MINUTE_MS;
}

/** The sender is discarded: in a group it is the dispatcher, not the passenger. */
export function readChatHeaders(scanner: Scanner, now: number): GetSentTime {
  const headers = scanner
    .consume(CHAT_HEADER, ({ start, groups }) => ({
      start,
      sentTime: parseStamp(groups.stamp ?? '', now),
    }))
    .reverse();
  return (index) => headers.find((header) => header.start <= index)?.sentTime ?? now;
}
