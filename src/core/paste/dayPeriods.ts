import { findMatchedGroup, fragment, joinNamedGroups, pattern } from './patterns';
import { MASKS, type Scanner, type Span } from './scanner';

/** The hours `[first, last]` of each period. From 24 they fall on the next date. */
const PERIOD_HOURS = {
  am: [0, 11],
  pm: [12, 23],
  dawn: [0, 6],
  morning: [2, 11],
  noon: [11, 14],
  evening: [16, 23],
  night: [17, 29],
  midnight: [22, 29],
} as const;

export type DayPeriod = keyof typeof PERIOD_HOURS;

export interface PeriodMention extends Span {
  period: DayPeriod;
  /** Set for the words that are also a time of day by themselves. */
  exactHour?: number;
}

const EXACT_HOURS: Partial<Record<string, number>> = { noon: 12, midday: 12, midnight: 24 };

const AFTER_DATE = fragment`(?<=${MASKS.date}[ )]{0,2})`;
const PERIOD_WORDS = {
  dawn: fragment`[凌零]晨`,
  am: fragment`上[午晝]`,
  morning: fragment`
    朝頭?早|早上|清[晨早]|${AFTER_DATE}(?:一?早(?!晨)|[朝晨])|[早朝]晨?(?=\d)|\(早\)|
    (?<!good )(?!^morning[,!])\b(?:in the |early )?morning\b`,
  noon: fragment`[中正]午|\b(?:noon|midday)\b`,
  pm: fragment`下[午晝]|晏晝|${AFTER_DATE}晏|(?<!good )\b(?:in the )?afternoon\b`,
  evening: fragment`傍晚|黃昏|挨晚|(?<!good )\b(?:in the )?evening\b`,
  midnight: fragment`半夜|深夜|午夜|\bmidnight\b`,
  night: fragment`
    夜晚黑?|晚[上黑間]|${AFTER_DATE}[晚夜]|[晚夜](?=\d)|\([晚夜]\)|(?<= )[晚夜](?= )|
    (?<!good )\b(?:at )?(?:night|nite)\b`,
};
const PERIOD_WORD = pattern`${joinNamedGroups(PERIOD_WORDS)}`;

export function readDayPeriods(scanner: Scanner): PeriodMention[] {
  return scanner.consume(
    PERIOD_WORD,
    ({ start, end, groups, source }) => {
      const period = findMatchedGroup(PERIOD_WORDS, groups);
      return period && { start, end, period, exactHour: EXACT_HOURS[source.toLowerCase()] };
    },
    MASKS.date,
  );
}

/** The hour from 0 to 29 that `hour` means in `period`, or null if they contradict. */
export function resolveHour(hour: number, period: DayPeriod, is24Hour: boolean): number | null {
  const [first, last] = PERIOD_HOURS[period];
  const literalHours = is24Hour ? [hour, hour + 24] : [];
  const dialHours = hour >= 1 && hour <= 12 ? [0, 12, 24].map((base) => base + (hour % 12)) : [];
  return [...literalHours, ...dialHours].find((value) => value >= first && value <= last) ?? null;
}
