import { defineMessages } from '../../defineMessages';

export const alerts = defineMessages({
  en: {
    topics: { traffic: 'Traffic alerts', airport: 'Airport alerts' },
    hints: {
      traffic: 'When a tunnel or trunk road closes',
      airport: 'When many flights are about to land',
    },
    permissionDenied: 'To turn this on, allow notifications in the phone’s settings.',
    raisedAt: 'Alert · {{time}}',
    showAll: 'Show all {{count}} alerts',
  },
  zh: {
    topics: { traffic: '交通提示', airport: '機場提示' },
    hints: { traffic: '隧道或主要幹道封閉時通知你', airport: '大批航班即將抵港時通知你' },
    permissionDenied: '須先在手機設定允許通知。',
    raisedAt: '提示 · {{time}}',
    showAll: '顯示全部 {{count}} 則提示',
  },
});
