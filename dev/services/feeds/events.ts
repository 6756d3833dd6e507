import { DAY_MS, toWallClock } from '@/core/time';

import { buildDocument, buildElement } from './xml';

const VENUES = [
  ['香港體育館 (表演場)', 'Hong Kong Coliseum (Arena)', '', ''],
  ['伊利沙伯體育館 (表演場)', 'Queen Elizabeth Stadium (Arena)', '', ''],
  ['香港文化中心 (音樂廳)', 'Hong Kong Cultural Centre (Concert Hall)', 22.2939, 114.1703],
  ['沙田大會堂 (演奏廳)', 'Sha Tin Town Hall (Auditorium)', 22.3814, 114.1899],
  ['高山劇場 (劇院)', 'Ko Shan Theatre (Theatre)', 22.3137, 114.1856],
  ['上環文娛中心 (展覽廳)', 'Sheung Wan Civic Centre (Exhibition Hall)', 22.286, 114.1497],
] as const;

/** `venue` is an index into `VENUES`, and `days` are counted from today. */
const EVENTS = [
  {
    zh: '霓虹之夜演唱會',
    en: 'Neon Nights in Concert',
    venue: 0,
    days: [0, 1, 2],
    time: '8:15pm',
    duration: 'about 2.5 hrs',
  },
  {
    zh: '金曲四十年',
    en: 'Forty Years of Hits',
    venue: 0,
    days: [8, 9],
    time: '8:15pm',
    duration: '3 hrs',
  },
  {
    zh: '維港盃羽毛球決賽',
    en: 'Harbour Cup Badminton Finals',
    venue: 1,
    days: [1],
    time: '2:00pm-6:00pm',
    duration: '',
  },
  {
    zh: '棟篤笑之夜',
    en: 'Stand-up Night',
    venue: 1,
    days: [4, 5],
    time: '8:00pm',
    duration: '2 hrs',
  },
  {
    zh: '電影配樂音樂會',
    en: 'Music from the Movies',
    venue: 2,
    days: [0, 3],
    time: '7:30pm',
    duration: '110 mins',
  },
  {
    zh: '親子木偶劇場',
    en: 'Family Puppet Theatre',
    venue: 3,
    days: [2, 6],
    time: '11:00am & 3:00pm',
    duration: '1hr',
  },
  { zh: '粵劇折子戲精選', en: '', venue: 4, days: [0, 7], time: '7:15pm', duration: '' },
  {
    zh: '街角攝影展',
    en: 'Street Corners: Photographs',
    venue: 5,
    days: [0, 1, 2, 3],
    time: '',
    duration: '',
  },
];

function formatDays(now: number, days: number[], format: string): string[] {
  return days.map((day) => toWallClock(now + day * DAY_MS).format(format));
}

export function generateVenues(): string {
  return buildDocument(
    'venues',
    VENUES.map(([venuec, venuee, latitude, longitude], id) =>
      buildElement('venue', { venuec, venuee, latitude, longitude }, id),
    ),
  );
}

export function generateEvents(now: number): string {
  const events = EVENTS.map(({ zh, en, venue, days, time, duration }, id) => {
    const fields = {
      titlec: zh,
      titlee: en,
      predateC: `${formatDays(now, days, 'M月D日').join('、')} ${time}`,
      predateE: `${formatDays(now, days, 'D MMM').join(', ')} ${time}`,
      progtimee: duration,
      venueid: venue,
    };
    return buildElement('event', fields, id);
  });
  return buildDocument('events', events);
}

export function generateEventDates(now: number): string {
  const events = EVENTS.map(({ days }, id) => {
    const dates = formatDays(now, days, 'YYYYMMDD').map((date) => `<indate>${date}</indate>`);
    return `<event id="${id}">${dates.join('')}</event>`;
  });
  return buildDocument('event_dates', events);
}
