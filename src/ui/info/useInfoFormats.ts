import { useTranslation } from 'react-i18next';

import { pickText, type Bilingual } from '@/core/contract/bilingual';
import { DAY_MS, formatClockTime, formatIsoDate, toMillis, type Time } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { findDayName } from '@/i18n/dayNames';

interface InfoFormats {
  /** The text in the driver's language, or in the other where that is missing. */
  localize(text: Bilingual | null | undefined): string;
  /** `formatDistance` as its figure and its unit. */
  splitDistance(distanceM: number): { figure: string; unit: string };
  /** `240 m` or `1.2 km` */
  formatDistance(distanceM: number): string;
  /** `Today`, `Tomorrow` or `Thu 7 Jan` */
  formatRelativeDay(time: Time, now: number): string;
  /** `22:10`, with the date if it is not today's. */
  formatDatedTime(time: Time, now: number): string;
  /** `06:30`, with the weekday if it is a day or more ahead. */
  formatComingTime(time: Time, now: number): string;
}

export function useInfoFormats(): InfoFormats {
  const { t } = useTranslation();
  const { locale, formatDay, formatMonthDay, formatWeekday } = useFormats();
  const isSameDay = (first: Time, second: Time): boolean =>
    formatIsoDate(first) === formatIsoDate(second);

  function splitDistance(distanceM: number): { figure: string; unit: string } {
    const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
    return roundedM < 1000
      ? { figure: String(roundedM), unit: t('info.metres') }
      : { figure: (distanceM / 1000).toFixed(1), unit: t('info.kilometres') };
  }

  return {
    localize: (text) => pickText(text, locale),
    splitDistance,
    formatDistance(distanceM) {
      const { figure, unit } = splitDistance(distanceM);
      return `${figure} ${unit}`;
    },
    formatRelativeDay: (time, now) => findDayName(t, time, now) ?? formatDay(time),
    formatDatedTime: (time, now) =>
      `${isSameDay(time, now) ? '' : `${formatMonthDay(time)} `}${formatClockTime(time)}`,
    formatComingTime: (time, now) =>
      `${toMillis(time) - now < DAY_MS ? '' : `${formatWeekday(time)} `}${formatClockTime(time)}`,
  };
}
