import { toWallClock } from '@/core/time';

/** Only the holidays on fixed dates, so that the list suits any year. */
const HOLIDAYS = {
  '0101': { zh: '元旦', en: "New Year's Day" },
  '0501': { zh: '勞動節', en: 'Labour Day' },
  '0701': { zh: '特區成立紀念日', en: 'Establishment Day' },
  '1001': { zh: '國慶日', en: 'National Day' },
  '1225': { zh: '聖誕節', en: 'Christmas Day' },
};

export function generateHolidays(now: number, language: 'zh' | 'en'): string {
  const thisYear = toWallClock(now).year();
  const vevent = [thisYear, thisYear + 1].flatMap((year) =>
    Object.entries(HOLIDAYS).map(([monthAndDay, name]) => ({
      dtstart: [`${year}${monthAndDay}`, { value: 'DATE' }],
      summary: name[language],
    })),
  );
  return JSON.stringify({ vcalendar: [{ vevent }] });
}
