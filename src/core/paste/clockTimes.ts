import type { DayPeriod } from './dayPeriods';
import { parseNumeral, SMALL_NUMBER } from './numerals';
import { fragment, pattern } from './patterns';
import { ANY_MASK, MASKS, type Scanner, type Token } from './scanner';

export interface ClockMention {
  token: Token;
  hour: number;
  /** Null where the words give no exact minute, as in 三點幾. */
  minute: number | null;
  meridiem: DayPeriod | null;
  /** `digital` is 10:30 or 7.15, which may be on either clock. `spoken` is 七點. */
  notation: '24-hour' | 'digital' | 'spoken';
  isDoubtful: boolean;
  isRangeStart: boolean;
}

const START = fragment`(?<![\d$+]|\d[:.,])`;
const MERIDIEM = fragment` ?(?<meridiem>[ap])(?:\.?m\.?|(?<=[:.]\d\d[ap]))(?![a-z])`;
const RANGE_SIGN = fragment` ?(?:[-~至到]|to|till|until) ?`;
const FRACTION_MINUTES: Partial<Record<string, number>> = { half: 30, quarter: 15 };
const HOUR_NAMES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Words that start with a numeral: 八點九龍站 is 8:00 at Kowloon Station, not 8:45. */
const NUMERAL_WORD = fragment`
  九[龍肚華徑]|八鄉|十[四八]鄉|十一咪|七姊妹|六國|五[桂旗塊]|四[季方]|三[聖家門棟]|一[口田齊起定共]|半島|半山(?!頂)|
  .[百千號折舊架部台輛]|.個(?!字)`;
const SPOKEN_MINUTE = fragment`
  (?<vague>幾|多|零(?![一二三四五六七八九\d])|[差欠])|
  (?:[搭踏]|過(?=.{1,3}分)| (?=半|[搭踏]|.{1,2}個字)[搭踏]?)?(?!${NUMERAL_WORD})(?:
    (?<half>半)|[正整]|(?<quarters>[一三])刻|
    (?<zero>零)?(?<minute>${SMALL_NUMBER})(?!\d)(?<unit> ?分|個字)?
  )|
   (?: (?<spacedMinute>[0-5]\d)(?: ?分|(?= (?![a-z])|$)))`;

const SPOKEN = pattern`
  ${START}(?!(?<=[早晚快慢遲晏多少平有])一點)(?:(?<rangeStart>${SMALL_NUMBER})[-~至到])?
  (?<hour>${SMALL_NUMBER}) ?(?:點|時(?![代間]))${SPOKEN_MINUTE}?鐘?`;
const DIGITAL = pattern`
  (?:\b(?<leadingMeridiem>[ap])m ?)?${START}(?<hour>\d{1,2})(?<separator> ?: ?|[.;h])
  (?<minute>\d\d)(?::\d\d)?(?![\d蚊折])(?:${MERIDIEM}| ?hrs?\b|分)?`;
/** Contexts in which a bare number is an hour: "at 7,", 早7 and "7 tomorrow morning". */
const AFTER_PREPOSITION = fragment`
  (?<=\b(?:at|around) \w{1,6})(?=$|[, ]{1,2}(?:from|at|to|please|pls)\b|[,.?])`;
const AFTER_PERIOD = fragment`(?<=${MASKS.date}\d\d?)(?= |$)`;
const BEFORE_DATE = fragment`(?= ?${MASKS.date})(?<=(?:^|\bat |past |${MASKS.date} )\w{1,6})`;
const HOUR_ONLY = pattern`
  ${START}(?:(?<rangeStart>\d{1,2})${RANGE_SIGN})?
  (?:(?<fraction>half|quarter) past |(?<vague>(?:half|quarter|ten|five|twenty) (?:past |to )?))?
  (?<hour>\d{1,2}|\b(?:${HOUR_NAMES.join('|')}))(?: (?<minute>[0-5]\d))?
  (?:${MERIDIEM}| ?o'?clock|${AFTER_PREPOSITION}|${AFTER_PERIOD}|${BEFORE_DATE})`;
const COMPACT = pattern`
  ${START}(?<![a-z])(?<hour>[0-2]?\d)(?<minute>[0-5]\d)(?![\d蚊號年]|元(?!朗)| ?(?:hkd|dollars))
  (?:${MERIDIEM}|(?<suffix> ?(?:hrs?|h)\b|時(?!代)))?`;

const RANGE_GAP = pattern`^${RANGE_SIGN}${MASKS.date}{0,3} ?$`;
const CLOCK_CUE_BEFORE = pattern`
  (?:^|[${MASKS.date}${MASKS.flight}]|\b(?:at|eta|etd)|@|時間|[飛班]機|\d{4} ?[-~至])[ ,|)/]{0,3}$`;
const CLOCK_CUE_AFTER = pattern`^ ?(?:${MASKS.date}|到|出發|上車|接|落[機地]|起飛|降落|抵)`;
const STREET_AFTER = pattern`^ (?:[a-z']+ ){1,3}(?:road|rd|street|st)\b`;
const DATE_BEFORE = pattern`${MASKS.date} ?$`;
const UNREAD_NUMERAL_BEFORE = pattern`[一二兩三四五六七八九十]$`;
const WORD_END = pattern`^(?:$|[ -~。]|${ANY_MASK}|[喺由從在去到接左嚟])`;

function parseHour(text: string): number {
  return HOUR_NAMES.indexOf(text.toLowerCase()) + 1 || parseNumeral(text);
}

function createMention(token: Token, notation: ClockMention['notation']): ClockMention | null {
  const { rangeStart, hour: lastHour = '', minute, vague, fraction } = token.groups;
  const hourText = rangeStart ?? lastHour;
  const hour = parseHour(hourText);
  if (hour > 24) return null;
  const letter = (token.groups.meridiem ?? token.groups.leadingMeridiem)?.toLowerCase();
  const hasMeridiem = letter !== undefined && hour % 12 <= parseHour(lastHour) % 12;
  return {
    token,
    hour,
    minute:
      vague || Number(minute) > 59
        ? null
        : Number(minute ?? FRACTION_MINUTES[fraction?.toLowerCase() ?? ''] ?? 0),
    meridiem: hasMeridiem ? (letter === 'a' ? 'am' : 'pm') : null,
    notation: hour > 12 || /^[0零]/.test(hourText) ? '24-hour' : notation,
    isDoubtful: false,
    isRangeStart: rangeStart !== undefined,
  };
}

/** Cantonese counts minutes by the numeral that the long hand points at: 三點三 is 3:15. */
function parseSpokenMinute({ groups, source, before }: Token): number | null {
  const { vague, half, quarters, zero, minute, spacedMinute, unit } = groups;
  if (vague || UNREAD_NUMERAL_BEFORE.test(before)) return null;
  if (half) return 30;
  if (quarters) return parseNumeral(quarters) * 15;
  if (!minute) return Number(spacedMinute ?? 0);

  const value = parseNumeral(minute);
  const isLiteral = Boolean(zero ?? unit) || value > 11 || /^\d\d$/.test(minute);
  const isDialPosition = /[搭踏字]/.test(source);
  // 八点五, in Simplified characters, is 8:05 to a Mandarin speaker and 8:25 to a Cantonese one.
  if (!isLiteral && !isDialPosition && source.includes('点')) return null;
  const minutes = isDialPosition || !isLiteral ? value * 5 : value;
  return minutes < 60 ? minutes : null;
}

function parseSpoken(token: Token): ClockMention | null {
  const mention = createMention(token, 'spoken');
  if (!mention) return null;
  const { minute = '', unit } = token.groups;
  const mayStartWord = /^\D$/.test(minute) && !WORD_END.test(token.after);
  const isUnclear = !unit && (mayStartWord || /^(?:1[01]|十一?)$/.test(minute));
  return {
    ...mention,
    minute: parseSpokenMinute(token),
    isDoubtful: isUnclear,
  };
}

function hasClockCue({ groups, label, before, after }: Token): boolean {
  if (groups.meridiem ?? groups.suffix) return true;
  if (label) return /time|date|flight/i.test(label) || groups.hour?.startsWith('0') === true;
  return CLOCK_CUE_BEFORE.test(before) || CLOCK_CUE_AFTER.test(after);
}

function parseDigital(token: Token): ClockMention | null {
  const isDecimal = token.groups.separator === '.' && !hasClockCue(token);
  return isDecimal ? null : createMention(token, 'digital');
}

/** 0630 is always a time. 1200 may be a price and 630 a street number, so they need a cue. */
function parseCompact(token: Token, isOnlyClock: boolean): ClockMention | null {
  const { hour = '', meridiem } = token.groups;
  if (hour.length === 1) {
    const isTime = meridiem ?? (DATE_BEFORE.test(token.before) && !STREET_AFTER.test(token.after));
    return isTime ? createMention(token, 'digital') : null;
  }
  const isLikelyPrice = !isOnlyClock && token.before === '' && token.after === '' && !token.label;
  const isTime = hour.startsWith('0') || (hasClockCue(token) && !isLikelyPrice);
  return isTime ? createMention(token, '24-hour') : null;
}

/** Reduces `14:00-18:00` to its start. */
function mergeRanges(scanner: Scanner, mentions: ClockMention[]): ClockMention[] {
  const merged: ClockMention[] = [];
  for (const mention of mentions) {
    const previous = merged[merged.length - 1];
    const gap = { start: previous?.token.end ?? 0, end: mention.token.start };
    if (previous && RANGE_GAP.test(scanner.getText().slice(gap.start, gap.end))) {
      previous.isRangeStart = true;
      if (previous.hour % 12 <= mention.hour % 12) previous.meridiem ??= mention.meridiem;
      scanner.maskSpans([gap]);
    } else {
      merged.push(mention);
    }
  }
  return merged;
}

export function readClockTimes(scanner: Scanner): ClockMention[] {
  const mentions = [
    ...scanner.consume(DIGITAL, parseDigital, MASKS.clock),
    ...scanner.consume(SPOKEN, parseSpoken, MASKS.clock),
    ...scanner.consume(HOUR_ONLY, (token) => createMention(token, 'spoken'), MASKS.clock),
  ];
  const isOnlyClock = mentions.length === 0;
  mentions.push(
    ...scanner.consume(COMPACT, (token) => parseCompact(token, isOnlyClock), MASKS.clock),
  );
  mentions.sort((left, right) => left.token.start - right.token.start);
  return mergeRanges(scanner, mentions).map((mention) => ({
    ...mention,
    token: { ...mention.token, ...scanner.getContext(mention.token) },
  }));
}
