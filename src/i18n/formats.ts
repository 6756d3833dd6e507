import 'dayjs/locale/zh-hk';

import type { Locale } from '@/core/contract/profile';
import { formatAmount } from '@/core/money';
import { MINUTE_MS, toWallClock, type Time } from '@/core/time';

/** Hong Kong dates and durations in one language. */
export interface Formats {
  locale: Locale;
  /** `Thu 7 Jan` */
  formatDay(time: Time): string;
  /** `7 Jan` */
  formatMonthDay(time: Time): string;
  /** `7 Jan 2027` */
  formatDate(time: Time): string;
  /** `January 2027` */
  formatMonth(time: Time): string;
  /** `Jan` */
  formatShortMonth(time: Time): string;
  /** `Thu` */
  formatWeekday(time: Time): string;
  /** `T` */
  formatWeekdayInitial(time: Time): string;
  /** `11 h 40 min` */
  formatDuration(durationMs: number): string;
}

const PATTERNS = {
  en: {
    dayjsLocale: 'en',
    day: 'ddd D MMM',
    monthDay: 'D MMM',
    date: 'D MMM YYYY',
    month: 'MMMM YYYY',
    units: { hour: ' h', minute: ' min', onlyMinute: ' min', separator: ' ' },
  },
  'zh-Hant': {
    dayjsLocale: 'zh-hk',
    day: 'M月D日（dd）',
    monthDay: 'M月D日',
    date: 'YYYY年M月D日',
    month: 'YYYY年M月',
    units: { hour: '小時', minute: '分', onlyMinute: '分鐘', separator: '' },
  },
};

/** `12,345` */
export function formatCount(count: number): string {
  return formatAmount(count);
}

function createFormats(locale: Locale): Formats {
  const { dayjsLocale, units, ...patterns } = PATTERNS[locale];
  const formatAs = (pattern: string) => (time: Time) =>
    toWallClock(time).locale(dayjsLocale).format(pattern);
  return {
    locale,
    formatDay: formatAs(patterns.day),
    formatMonthDay: formatAs(patterns.monthDay),
    formatDate: formatAs(patterns.date),
    formatMonth: formatAs(patterns.month),
    formatShortMonth: formatAs('MMM'),
    formatWeekday: formatAs('ddd'),
    formatWeekdayInitial: (time) => formatAs('dd')(time).charAt(0),
    formatDuration(durationMs) {
      const totalMinutes = Math.floor(durationMs / MINUTE_MS);
      const minutes = totalMinutes % 60;
      if (totalMinutes < 60) return `${minutes}${units.onlyMinute}`;
      const hoursText = `${formatCount(Math.floor(totalMinutes / 60))}${units.hour}`;
      return minutes === 0 ? hoursText : `${hoursText}${units.separator}${minutes}${units.minute}`;
    },
  };
}

const ENGLISH_FORMATS = createFormats('en');
const CHINESE_FORMATS = createFormats('zh-Hant');

export function getFormats(language: string): Formats {
  return language === 'en' ? ENGLISH_FORMATS : CHINESE_FORMATS;
}
