import { getWeekdayIndex, toWallClock } from '../time';
import { getDayNumber } from './calendar';
import type { DateMention } from './calendarDates';
import type { GetSentTime } from './chatHeaders';
import { parseNumeral } from './numerals';
import { findMatchedGroup, fragment, joinNamedGroups, pattern } from './patterns';
import { MASKS, type Scanner, type Token } from './scanner';

/** Until this hour, a sender who has not slept may still call the coming day "tomorrow". */
const NIGHT_END_HOUR = 5;
const SUNDAY_INDEX = 6;

/** The second half of 聽朝 or "tonight" is left for `readDayPeriods`. */
const DAY_OR_PERIOD = fragment`[日天]|(?=[朝早晚夜晏晨]|[上下][晝午])`;
const RELATIVE_DAYS = {
  inThreeDays: fragment`大後${DAY_OR_PERIOD}`,
  inTwoDays: fragment`
    (?<![然之最以鐘時機]|(?<![今明後])天)後(?:日|天(?!水圍)|(?=[朝晚]))|\b(?:the )?day after (?:tomorrow|tmr)\b`,
  tomorrow: fragment`[聽明]${DAY_OR_PERIOD}|[廳停][日朝]|\b(?:tomm?orr?ow|tmrw?|tmw|tml|2moro)\b`,
  today: fragment`
    今${DAY_OR_PERIOD}|[即是]日|\btoday\b|\bto(?=night\b|nite\b)|\bthis(?= (?:morning|afternoon|
    evening))`,
  yesterday: fragment`[琴尋噚昨]${DAY_OR_PERIOD}|\byesterday\b|\blast(?= night)`,
};
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1, inTwoDays: 2, inThreeDays: 3 };
const RELATIVE_DAY = pattern`${joinNamedGroups(RELATIVE_DAYS)}`;

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const CHINESE_WEEKDAY = pattern`
  (?:(?<week>下個?下|[下上今本這呢]|嚟緊呢?)個?)?(?:星期|禮拜|周)
  (?<weekday>[一二三四五六日天]|[1-7](?![\d點:/]))`;
const ENGLISH_WEEKDAY = pattern`
  \b(?:(?<week>next week|next|last|this coming|this|coming),? (?:on )?)?
  (?<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri|sat|
    (?<!(?:mr|ms|mrs|miss)\.? )sun(?! (?!at|morning|afternoon|evening|night|noon)[a-z]))
  \b(?<nextWeek> next week)?`;
const BRACKETED_WEEKDAY = pattern`\((?<weekday>[一二三四五六日])\)`;

/** Days that the reader cannot place. Without this, the time would be taken for today's. */
const UNRESOLVED_DAY = pattern`
  下個?(?:星期|禮拜|周|月)|周末|月[尾底頭初中]|年?初[一二三四五六七八九十\d]|年(?:三十|[廿卅].)|
  聖誕節?|平安夜|除夕|元旦|新年|中秋節?|冬至|復活節|清明節?|情人節|[過隔遲][一兩三幾\d][日天]|
  [\d一兩三四五六七八九十幾]個?(?:[日天周月]|星期|禮拜)之?後|第二[日天朝]|翌日|次日|嗰[日朝晚]|[當那][日天]|
  \b(?:next (?:week|month)|weekend|christmas|xmas|new year|easter|boxing day|
    in \w{1,5} (?:days?|weeks?))\b`;
const RECURRING = pattern`逢|每(?:[日天朝晚]|個?(?=星期|禮拜|周))|\b(?:every|daily)`;

export function isBeforeDawn(time: number): boolean {
  return toWallClock(time).hour() < NIGHT_END_HOUR;
}

function resolveRelativeDay({ groups }: Token, sentTime: number): DateMention {
  const offset = DAY_OFFSETS[findMatchedGroup(RELATIVE_DAYS, groups) ?? 'today'];
  const day = getDayNumber(sentTime) + offset;
  const days = offset > 0 && isBeforeDawn(sentTime) ? [day - 1, day] : [day];
  return { kind: 'relative', days, isDoubtful: false };
}

function parseWeekdayIndex(text: string): number {
  if (/[日天]/.test(text)) return SUNDAY_INDEX;
  const index = WEEKDAY_PREFIXES.indexOf(text.slice(0, 3).toLowerCase());
  return index >= 0 ? index : parseNumeral(text) - 1;
}

function resolveWeekday({ groups }: Token, sentTime: number): DateMention {
  const weekdayIndex = parseWeekdayIndex(groups.weekday ?? '');
  const todayIndex = getWeekdayIndex(sentTime);
  const today = getDayNumber(sentTime);
  const inThisWeek = today - todayIndex + weekdayIndex;
  const upcoming = inThisWeek < today ? inThisWeek + 7 : inThisWeek;
  const createMention = (days: number[], isDoubtful = false): DateMention => ({
    kind: 'weekday',
    days,
    isDoubtful,
  });

  switch (groups.nextWeek ? 'next week' : groups.week?.toLowerCase()) {
    case '上':
    case 'last':
      return createMention([inThisWeek - 7]);
    case '下下':
    case '下個下':
      return createMention([inThisWeek + 14], true);
    case '下':
    case 'next week':
      // Sunday ends the week for most senders and starts it for the others.
      return todayIndex === SUNDAY_INDEX && weekdayIndex !== SUNDAY_INDEX
        ? createMention([inThisWeek + 7, inThisWeek + 14])
        : createMention([inThisWeek + 7], weekdayIndex === SUNDAY_INDEX);
    case 'next':
      return createMention(inThisWeek > today ? [inThisWeek, inThisWeek + 7] : [inThisWeek + 7]);
    default:
      return createMention([upcoming], upcoming === today && !groups.week);
  }
}

export function readRelativeDates(scanner: Scanner, getSentTime: GetSentTime): DateMention[] {
  const consumeDates = (datePattern: RegExp, resolve: typeof resolveWeekday): DateMention[] =>
    scanner.consume(datePattern, (token) => resolve(token, getSentTime(token.start)), MASKS.date);

  return [
    ...consumeDates(RECURRING, () => ({ kind: 'relative', days: [], isDoubtful: true })),
    ...[CHINESE_WEEKDAY, ENGLISH_WEEKDAY, BRACKETED_WEEKDAY].flatMap((weekdayPattern) =>
      consumeDates(weekdayPattern, resolveWeekday),
    ),
    ...consumeDates(RELATIVE_DAY, resolveRelativeDay),
  ];
}

/** Masks the days that cannot be placed, such as 年初二, and returns whether there was one. */
export function discardUnresolvedDays(scanner: Scanner): boolean {
  return scanner.discard(UNRESOLVED_DAY, MASKS.date).length > 0;
}
