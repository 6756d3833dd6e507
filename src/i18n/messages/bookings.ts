import { defineMessages } from '../defineMessages';

export const bookings = defineMessages({
  en: { next: 'Next booking', noneUpcoming: 'No upcoming bookings' },
  zh: { next: '下一個預約', noneUpcoming: '未有預約' },
});
