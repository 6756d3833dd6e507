import { defineMessages } from '../defineMessages';

export * from './exporting';

export const books = defineMessages({
  en: {
    taxYear: 'Tax year',
    range: '{{startMonthDay}} – {{end}}',
    rangeInMonth: '{{startDay}}–{{end}}',
    perHour: '{{amount}} an hour',
    netPerHour: 'Net an hour',
    netAmount: 'Net {{amount}}',
    hours: 'Hours',
    shiftCount_one: '{{count}} shift',
    shiftCount_other: '{{count, number}} shifts',
    noShifts: 'No shifts',
    notUploaded: 'Only on this phone',
    showAll: 'Show all shifts',
    openPeriod: 'Open',
    breakdown: 'Breakdown',
    incomeByMethod: 'Income by method',
    expensesByKind: 'Expenses by kind',
    comparedWith: 'Against {{baseline}}',
    previousValue: 'was {{value}}',
    more: '{{amount}} more than {{baseline}}',
    less: '{{amount}} less than {{baseline}}',
    same: 'The same as {{baseline}}',
    elapsedBaselines: {
      week: 'this time last week',
      month: 'this time last month',
      taxYear: 'this time last year',
    },
    wholeBaselines: {
      week: 'the week before',
      month: 'the month before',
      taxYear: 'the year before',
    },
  },
  zh: {
    taxYear: '課稅年度',
    range: '{{start}}至{{endMonthDay}}',
    rangeInMonth: '{{start}}至{{endDay}}日',
    perHour: '每小時 {{amount}}',
    netPerHour: '每小時淨收入',
    netAmount: '淨收入 {{amount}}',
    hours: '工時',
    shiftCount_other: '{{count, number}} 更',
    noShifts: '沒有開工',
    notUploaded: '只存於這部手機',
    showAll: '顯示全部記錄',
    openPeriod: '查看',
    breakdown: '收支明細',
    incomeByMethod: '收入（按收款方式）',
    expensesByKind: '支出（按項目）',
    comparedWith: '與{{baseline}}比較',
    previousValue: '之前 {{value}}',
    more: '比{{baseline}}多 {{amount}}',
    less: '比{{baseline}}少 {{amount}}',
    same: '與{{baseline}}相同',
    elapsedBaselines: { week: '上週同期', month: '上月同期', taxYear: '上年度同期' },
    wholeBaselines: { week: '前一週', month: '前一個月', taxYear: '前一年度' },
  },
});

export const bestHours = defineMessages({
  en: {
    title: 'Best hours',
    top: 'Your best takings an hour',
    wholeWeek: 'The whole week, in HK$ an hour',
    quieter: 'Quieter',
    busier: 'Busier',
    basis:
      'From the fare times of your last {{shifts}}, before expenses. Totals typed in afterwards are left out. An hour shows once you have worked it about twice. Hours after midnight are under the new day.',
    tooFewTitle: 'Too few shifts so far',
    tooFewMessage:
      'Log each fare as you take it. Your best hours show after {{required}} such shifts, and you have {{actual}}. Totals typed in afterwards do not count.',
    noRepeatMessage: 'Your best hours show once you have worked the same hour of the week twice.',
  },
  zh: {
    title: '最旺時段',
    top: '每小時收入最高的時段',
    wholeWeek: '全週每小時收入（港元）',
    quieter: '較淡',
    busier: '較旺',
    basis:
      '按你最近 {{shifts}}每支旗的時間計算，未扣支出，不包括事後補記的總數。同一時段開工約兩次才會顯示。午夜後的時段計入翌日。',
    tooFewTitle: '開工記錄還未夠',
    tooFewMessage:
      '每做一支旗便即時記下，記滿 {{required}} 更就會顯示最旺時段，現時有 {{actual}} 更。事後補記的總數不計算在內。',
    noRepeatMessage: '每週同一時段開工滿兩次，就會顯示最旺時段。',
  },
});

export const goal = defineMessages({
  en: {
    title: 'Monthly goal',
    set: 'Set a monthly goal',
    amount: 'Net to earn each month',
    shiftsPerWeek: 'Shifts a week',
    mustBePositive: 'Enter an amount above 0.',
    remove: 'Remove goal',
    heading: 'Goal {{amount}}',
    reached: 'Goal reached, with {{net}} net.',
    required_one: '{{shortfall}} to go. Net {{amount}} in the last shift.',
    required_other: '{{shortfall}} to go. Net {{amount}} in each of the {{count}} shifts left.',
    noShiftsLeft: '{{shortfall}} short, with no shifts left this month.',
  },
  zh: {
    title: '每月目標',
    set: '設定每月目標',
    amount: '每月淨收入目標',
    shiftsPerWeek: '每週更數',
    mustBePositive: '請輸入大過 0 的金額。',
    remove: '移除目標',
    heading: '本月目標 {{amount}}',
    reached: '已達標，淨收入 {{net}}。',
    required_other: '尚欠 {{shortfall}}。餘下 {{count}} 更，每更要淨賺 {{amount}}。',
    noShiftsLeft: '本月已收工，尚欠 {{shortfall}}。',
  },
});

export const handover = defineMessages({
  en: {
    title: 'Handover',
    stillOpen: 'Shift not stopped yet',
    cashInHand: 'Cash in hand',
    method: '{{method}} ({{lineCount}})',
    cashAfterExpenses: 'Cash after expenses',
    share: 'Share',
    shareFailed: 'The share sheet did not open. Try again.',
  },
  zh: {
    title: '交更',
    stillOpen: '仍未收工',
    cashInHand: '實收現金',
    method: '{{method}}（{{lineCount}} 筆）',
    cashAfterExpenses: '扣除支出後現金',
    share: '分享',
    shareFailed: '未能開啟分享選單，請再試一次。',
  },
});
