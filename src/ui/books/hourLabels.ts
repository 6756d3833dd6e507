import { getPeriod, splitPeriod } from '@/core/periods';
import { useFormats } from '@/hooks/useFormats';

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** `23:00–24:00` */
export function formatHourRange(hour: number): string {
  return `${formatHour(hour)}–${formatHour(hour + 1)}`;
}

/** The weekdays from Monday, as `HourSlot.weekdayIndex` counts them. */
export function useWeekdayNames(): { name: string; initial: string }[] {
  const { formatWeekday, formatWeekdayInitial } = useFormats();
  return splitPeriod(getPeriod('week', 0), 'day').map(({ startAt }) => ({
    name: formatWeekday(startAt),
    initial: formatWeekdayInitial(startAt),
  }));
}
