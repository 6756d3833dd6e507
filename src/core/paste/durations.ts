import { parseNumeral, SMALL_NUMBER } from './numerals';
import { fragment, pattern } from './patterns';
import type { Scanner, Token } from './scanner';

export interface Duration {
  /** `fromNow` is 半個鐘後, `afterLanding` is 落機後45分鐘, and `length` is 包4個鐘. */
  kind: 'fromNow' | 'afterLanding' | 'length';
  minutes: number;
  start: number;
}

const AMOUNT = fragment`(?<![\d$:.])(?<amount>\d{1,2}\.\d|${SMALL_NUMBER}|\ban?(?= )|個(?=半))`;
const HOURS = fragment`個?(?<extraHalf>半)?(?:小時|鐘頭?)|(?:hours?|hrs?|h)\b`;
const MINUTE_UNIT = fragment`分鐘|min(?:ute)?s?\b`;
const MINUTES = fragment`(?<minuteUnit>${MINUTE_UNIT})`;
const EXTRA_MINUTES = fragment` ?(?<extraMinutes>${SMALL_NUMBER}) ?${MINUTE_UNIT}`;
const DURATION = pattern`
  (?<landingPrefix>(?:落機|落地|降落|到港|抵達)之?後 ?)?(?<prefix>\bin |過)?
  (?:${AMOUNT}|(?<!點)半|\bhalf an)[ -]?(?:${MINUTES}|${HOURS}${EXTRA_MINUTES}?)
  (?<suffix>[之以]?後| later)?(?<landingSuffix> after (?:landing|arrival))?`;

function parseDuration({ groups, start }: Token): Duration {
  const amount =
    (groups.amount ? parseNumeral(groups.amount) || 1 : 0.5) + (groups.extraHalf ? 0.5 : 0);
  const minutes =
    Math.round(groups.minuteUnit ? amount : amount * 60) + parseNumeral(groups.extraMinutes ?? '0');
  if (groups.landingPrefix ?? groups.landingSuffix) return { kind: 'afterLanding', minutes, start };
  return { kind: (groups.prefix ?? groups.suffix) ? 'fromNow' : 'length', minutes, start };
}

export function readDurations(scanner: Scanner): Duration[] {
  return scanner.consume(DURATION, parseDuration);
}
