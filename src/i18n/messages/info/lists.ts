import { defineMessages } from '../../defineMessages';

export const traffic = defineMessages({
  en: {
    cardTitle_one: 'Traffic · {{count}} incident',
    cardTitle_other: 'Traffic · {{count}} incidents',
    clear: 'No incidents reported',
    noticesOnly_one: 'No incidents, {{count}} notice',
    noticesOnly_other: 'No incidents, {{count}} notices',
    search: 'Road or district',
    alertSubject: 'From your alert',
    incidents: 'Incidents',
    notices: 'Notices',
    readAll: 'Read all',
    closures: { full: 'All lanes closed', partial: 'Some lanes closed' },
  },
  zh: {
    cardTitle_other: '交通 · {{count}} 宗事故',
    clear: '暫時沒有交通事故',
    noticesOnly_other: '沒有事故，有 {{count}} 則通告',
    search: '道路或地區',
    alertSubject: '提示所指的事故',
    incidents: '事故',
    notices: '通告',
    readAll: '閱讀全文',
    closures: { full: '全線封閉', partial: '部分行車線封閉' },
  },
});

export const border = defineMessages({
  en: {
    headlines: {
      veryBusy: '{{name}} very busy',
      busy: '{{name}} busy',
      open: '{{count}} open now',
    },
    arrival: 'Arriving',
    departure: 'Leaving',
    queues: {
      normal: 'Normal',
      busy: 'Busy',
      veryBusy: 'Very busy',
      maintenance: 'No report',
      closed: 'Closed',
      unknown: 'Unknown',
    },
    noTaxis: 'No taxi access',
  },
  zh: {
    headlines: {
      veryBusy: '{{name}}非常繁忙',
      busy: '{{name}}繁忙',
      open: '{{count}} 個口岸開放中',
    },
    arrival: '入境',
    departure: '出境',
    queues: {
      normal: '正常',
      busy: '繁忙',
      veryBusy: '非常繁忙',
      maintenance: '系統維護',
      closed: '已關閉',
      unknown: '情況不明',
    },
    noTaxis: '的士不可前往',
  },
});

export const events = defineMessages({
  en: {
    venueEnds: '{{venue}} ends {{time}}',
    noneComing: 'No events coming',
    search: 'Venue or event',
    groups: {
      bigToday: 'Big venues today',
      bigComing: 'Coming at big venues',
      otherToday: 'Other events today',
      otherComing: 'Other coming events',
    },
    ends: 'Ends {{time}}',
    seats: 'About {{seats}} seats',
    laterDates_one: '{{count}} more date',
    laterDates_other: '{{count}} more dates',
  },
  zh: {
    venueEnds: '{{venue}} {{time}} 散場',
    noneComing: '暫時沒有活動',
    search: '場地或活動',
    groups: {
      bigToday: '今日大型場地',
      bigComing: '大型場地即將舉行',
      otherToday: '今日其他活動',
      otherComing: '其他即將舉行的活動',
    },
    ends: '{{time}} 散場',
    seats: '約 {{seats}} 個座位',
    laterDates_other: '另有 {{count}} 日',
  },
});

export const fleets = defineMessages({
  en: {
    count_one: '{{count}} licensed fleet',
    count_other: '{{count}} licensed fleets',
    types: { urban: 'Urban fleet', mixed: 'Mixed fleet' },
    planned: '{{size}} taxis planned',
    call: 'Call {{phone}}',
  },
  zh: {
    count_other: '持牌車隊共 {{count}} 支',
    types: { urban: '市區車隊', mixed: '混合車隊' },
    planned: '計劃有 {{size}} 部的士',
    call: '致電 {{phone}}',
  },
});
