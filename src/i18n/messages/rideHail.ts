import { defineMessages } from '../defineMessages';

export const rideHail = defineMessages({
  en: {
    mode: 'Pricing',
    modes: { fixed: 'Fixed price', hourly: 'Hourly' },
    fields: {
      baseFare: 'Base fare',
      distance: 'Distance',
      kmRate: 'Rate per km',
      hourlyRate: 'Hourly rate',
      hours: 'Hours',
      minimumHours: 'Minimum hours',
    },
    hourUnit: 'h',
    hoursRange: 'Enter whole or half hours up to {{max}}, such as 1.5.',
    charges: {
      fixed: '{{quantity}} km × {{rate}}',
      hourly: '{{quantity}} h × {{rate}}',
      minimum: 'Minimum {{quantity}} h × {{rate}}',
    },
    hints: { fixed: 'Enter the distance and your rate', hourly: 'Enter the hours and your rate' },
    price: 'Price',
    log: 'Log to shift',
    methodQuestion: 'How was {{amount}} paid?',
    ratesRemembered: 'Your rates are kept for next time.',
  },
  zh: {
    mode: '收費方式',
    modes: { fixed: '一口價', hourly: '包鐘' },
    fields: {
      baseFare: '基本收費',
      distance: '距離',
      kmRate: '每公里收費',
      hourlyRate: '每小時收費',
      hours: '時數',
      minimumHours: '最低時數',
    },
    hourUnit: '小時',
    hoursRange: '請以半小時為單位，最多 {{max}} 小時，例如 1.5。',
    charges: {
      fixed: '{{quantity}} 公里 × {{rate}}',
      hourly: '{{quantity}} 小時 × {{rate}}',
      minimum: '最低 {{quantity}} 小時 × {{rate}}',
    },
    hints: { fixed: '請輸入距離及收費', hourly: '請輸入時數及收費' },
    price: '報價',
    log: '即時入數',
    methodQuestion: '{{amount}} 怎樣收款？',
    ratesRemembered: '你的收費會留待下次使用。',
  },
});
