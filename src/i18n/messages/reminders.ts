import { defineMessages } from '../defineMessages';

export const reminders = defineMessages({
  en: {
    title: 'Pickup at {{time}}',
    pickupPassed: 'The pickup time has passed',
    toggle: 'Booking reminders',
    toggleHint: 'They ring with no signal, and with the app closed.',
    toggleDenied: 'Needs notifications to be allowed.',
    sendTest: 'Send a test reminder',
    testSent: 'It rings in {{seconds}} seconds. Lock the phone to try it.',
    testTitle: 'Test reminder',
    testBody: 'Booking reminders will look and sound like this.',
    savedInexact: 'Saved, but the reminder may be late',
    notNow: 'Not now',
    obstacles: {
      denied: 'Notifications are off for Flagfall, so nothing can ring. Allow them in settings.',
      switchedOff: 'Booking reminders are switched off.',
      failed: 'The phone could not set your reminders.',
      inexact: 'Reminders can be up to an hour late until you allow “Alarms & reminders”.',
    },
    remedies: {
      denied: 'Open settings',
      switchedOff: 'Switch on',
      failed: 'Try again',
      inexact: 'Open the setting',
    },
  },
  zh: {
    title: '{{time}} 接客',
    pickupPassed: '已過接客時間',
    toggle: '預約提醒',
    toggleHint: '沒有網絡或關掉程式也會響。',
    toggleDenied: '須先允許通知。',
    sendTest: '試響一次提醒',
    testSent: '{{seconds}} 秒後會響，可以鎖上手機試試。',
    testTitle: '測試提醒',
    testBody: '預約提醒會像這樣顯示和響起。',
    savedInexact: '已儲存，但提醒可能會遲',
    notNow: '暫時不用',
    obstacles: {
      denied: '落旗的通知已關閉，任何提醒都不會響。請到手機設定允許通知。',
      switchedOff: '預約提醒已關閉。',
      failed: '手機未能設定提醒。',
      inexact: '未允許「鬧鐘和提醒」，提醒最多會遲一小時才響。',
    },
    remedies: {
      denied: '開啟手機設定',
      switchedOff: '開啟提醒',
      failed: '再試一次',
      inexact: '前往設定',
    },
  },
});
