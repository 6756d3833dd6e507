import { toWallClock } from '../time';
import { createDayNumber, getDayNumber, type DayNumber } from './calendar';
import type { GetSentTime } from './chatHeaders';
import { parseNumeral, SMALL_NUMBER } from './numerals';
import { fragment, HAN, pattern } from './patterns';
import { ANY_MASK, MASKS, type Scanner, type Token } from './scanner';

export interface DateMention {
  kind: 'calendar' | 'relative' | 'weekday';
  /** Every day that the words can mean. Empty if they name none, as 31/2 or 年初二. */
  days: DayNumber[];
  isDoubtful: boolean;
}

/** A date without a year that passed this recently is an old message, not next year's trip. */
const MAX_DAYS_PAST = 120;
const USUAL_MAX_DAYS_AHEAD = 90;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = fragment`
  (?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|
  sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const START = fragment`(?<![\d$]|\d[:/.])`;
const DAY = fragment`(?<day>\d{1,2})`;
const MONTH = fragment`(?<month>\d{1,2})`;
const ORDINAL = fragment`st|nd|rd|th`;
const NOT_CLOCK = fragment`(?![\d點時]|[:.]\d| ?[ap]m\b)`;
const NUMBERED_PLACE = fragment`
  客運|航站|大樓|碼頭|閘|門|出口|幹?線|風球|[館樓屋舖鋪位]|停車|貨櫃|月台`;

const YEAR_FIRST = pattern`${START}(?<year>20\d\d)[/.-]${MONTH}[/.-]${DAY}(?:T|(?!\d))`;
const COMPACT = pattern`${START}(?<year>20\d\d)(?<month>[01]\d)(?<day>[0-3]\d)(?!\d)`;
const CHINESE = pattern`
  (?:(?<year>20\d\d) ?年 ?)?(?<month>${SMALL_NUMBER}) ?月 ?(?<day>${SMALL_NUMBER})
  (?: ?[日號]|(?![\d點時:一二三四五六七八九十]))`;
const DAY_THEN_MONTH_NAME = pattern`${START}${DAY}${ORDINAL}?(?: of |[ -])?${MONTH_NAME}`;
const MONTH_NAME_THEN_DAY = pattern`\b${MONTH_NAME} ?${DAY}${ORDINAL}?${NOT_CLOCK}`;
const NUMERIC_WITH_YEAR = pattern`
  ${START}${DAY}(?<separator>[/.-])${MONTH}\k<separator>(?<year>(?:20)?\d\d)${NOT_CLOCK}`;
const SLASHED = pattern`${START}${DAY}(?<separator> ?/ ?)${MONTH}(?!\d|:\d)(?:號|日(?!出))?`;
/** `8-1` and `8.1` are dates only at a line's start, as they are also a range and a time. */
const DASHED_OR_DOTTED = pattern`
  (?<=^|${MASKS.other} ?)${DAY}(?<separator>[.-])(?<month>1[0-2]|0?[1-9])
  (?:[日號]|(?=$| ?\(| \d{1,2}[:點\d]| ?[上下中早晚朝凌夜]))`;
const DAY_OF_MONTH = pattern`
  (?:(?:(?<nextMonth>下)|今|本|呢|這)個?月 ?|(?<![\da-z]|${HAN})|(?<=[我哋們約訂係喺問想你好傅該日]))
  (?<day>${SMALL_NUMBER}) ?(?:號(?!${NUMBERED_PLACE})|(?<=\d)日(?![後遊]))`;
const ORDINAL_DAY = pattern`
  \b(?:the )?${DAY}${ORDINAL}\b(?! (?:floor|fl|street|st|road|avenue|lane)\b)`;

const DATE_PATTERNS = [
  YEAR_FIRST,
  COMPACT,
  CHINESE,
  DAY_THEN_MONTH_NAME,
  MONTH_NAME_THEN_DAY,
  NUMERIC_WITH_YEAR,
  SLASHED,
  DASHED_OR_DOTTED,
  DAY_OF_MONTH,
  ORDINAL_DAY,
];
const TRAILING_YEAR = pattern`^(?:, ?|[ -])?(?<year>20\d\d)(?!\d)`;
const YEAR_AFTER_DATE = pattern`(?<=${MASKS.date})(?:, ?|[ -])?(?<year>20\d\d)(?!\d)`;
const VALUE_START = pattern`(?:^|${ANY_MASK}) ?$`;

/** In `15 Jan 2030`, the number is a time of day unless it is within a year of `sentTime`. */
function parseNearbyYear(text: string | undefined, sentTime: number): number | null {
  return Math.abs(Number(text) - toWallClock(sentTime).year()) <= 1 ? Number(text) : null;
}

function parseMonth(text: string): number {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 || parseNumeral(text);
}

function resolveDayOfMonth({ groups }: Token, sentTime: number): DateMention {
  const today = toWallClock(sentTime);
  const dayOfMonth = parseNumeral(groups.day ?? '');
  const hasPassed = dayOfMonth < today.date();
  const month = today.add(groups.nextMonth || hasPassed ? 1 : 0, 'month');
  const day = createDayNumber(month.year(), month.month() + 1, dayOfMonth);
  const isDoubtful = hasPassed && !groups.nextMonth;
  return { kind: 'calendar', days: day === null ? [] : [day], isDoubtful };
}

function resolveDayAndMonth({ groups, after }: Token, sentTime: number): DateMention {
  const today = getDayNumber(sentTime);
  const thisYear = toWallClock(sentTime).year();
  const year =
    Number(groups.year) || parseNearbyYear(TRAILING_YEAR.exec(after)?.groups?.year, sentTime);
  const findDays = (month: number, dayOfMonth: number): DayNumber[] =>
    (year ? [year] : [thisYear - 1, thisYear, thisYear + 1])
      .flatMap((candidateYear) => createDayNumber(candidateYear, month, dayOfMonth) ?? [])
      .filter((day) => day >= today - MAX_DAYS_PAST && day <= today + 2 * 365)
      .slice(0, 1);
  const isSoon = (day: DayNumber): boolean => day >= today && day <= today + USUAL_MAX_DAYS_AHEAD;

  const month = parseMonth(groups.month ?? '');
  const dayOfMonth = parseNumeral(groups.day ?? '');
  const days = findDays(month, dayOfMonth);
  if (days.some(isSoon)) return { kind: 'calendar', days, isDoubtful: false };

  const monthFirstDays = groups.separator ? findDays(dayOfMonth, month).filter(isSoon) : [];
  return { kind: 'calendar', days: [...days, ...monthFirstDays], isDoubtful: true };
}

export function readCalendarDates(scanner: Scanner, getSentTime: GetSentTime): DateMention[] {
  function resolveDate(token: Token): DateMention | null {
    const { label, groups, before, start } = token;
    const isInAddress = label === 'pickup' || label === 'dropoff';
    if (isInAddress && (!groups.month || (groups.separator && !VALUE_START.test(before)))) {
      return null;
    }
    return (groups.month ? resolveDayAndMonth : resolveDayOfMonth)(token, getSentTime(start));
  }

  const dates = DATE_PATTERNS.flatMap((datePattern) =>
    scanner.consume(datePattern, resolveDate, MASKS.date),
  );
  scanner.consume(
    YEAR_AFTER_DATE,
    ({ groups, start }) => parseNearbyYear(groups.year, getSentTime(start)),
    MASKS.date,
  );
  return dates;
}
