import { defineMessages } from '../defineMessages';

export const deletion = defineMessages({
  en: {
    title: 'Delete account',
    intro: 'This erases {{email}} and all of the following, from our server and from this phone.',
    counts: {
      shifts: 'Shifts',
      fares: 'Fares',
      bookings: 'Bookings',
      vehicles: 'Vehicles',
      qrCodes: 'QR codes',
    },
    alsoErased:
      'Your profile, expenses, feedback, reminders and alerts go too. Your other phones erase their copies when they next connect.',
    stillRestoring:
      'Some records have not reached this phone yet, so more will go than is counted.',
    keepRecords: 'The Inland Revenue asks you to keep records for 7 years. Take a copy first.',
    storeKeepsCharging:
      'This does not cancel your subscription. Cancel it in the App Store or Google Play, or you will still be charged.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage_zero: 'This cannot be undone.',
    confirmMessage_one:
      '{{count, number}} shift and everything else will go. This cannot be undone.',
    confirmMessage_other:
      '{{count, number}} shifts and everything else will go. This cannot be undone.',
    confirm: 'Delete everything',
    keep: 'Keep my account',
    problems: {
      offline: 'Connect to delete your account, then try again.',
      signInNeeded: 'Sign in again to delete your account.',
      serverError: 'The account could not be deleted just now. Try again in a moment.',
    },
    doneTitle: 'Account deleted',
    doneMessage: 'Your data is erased from our server and from this phone.',
  },
  zh: {
    title: '刪除帳戶',
    intro: '這會從伺服器及這部手機刪除 {{email}} 和以下所有資料。',
    counts: {
      shifts: '開工記錄',
      fares: '車費',
      bookings: '預約',
      vehicles: '車輛',
      qrCodes: '收款碼',
    },
    alsoErased:
      '個人資料、支出、意見、提醒和通知也會一併刪除。你的其他手機下次連線時亦會清除資料。',
    stillRestoring: '部分記錄尚未下載到這部手機，實際刪除的會比這裏列出的多。',
    keepRecords: '稅務局要求保存記錄 7 年，請先匯出一份。',
    storeKeepsCharging:
      '刪除帳戶不會取消訂閱。請到 App Store 或 Google Play 取消，否則會繼續收費。',
    submit: '刪除我的帳戶',
    confirmTitle: '永久刪除帳戶？',
    confirmMessage_zero: '刪除後不能還原。',
    confirmMessage_other: '{{count, number}} 更記錄及其他所有資料都會刪除，不能還原。',
    confirm: '全部刪除',
    keep: '保留帳戶',
    problems: {
      offline: '請連接網絡，然後再刪除帳戶。',
      signInNeeded: '請重新登入，然後再刪除帳戶。',
      serverError: '暫時未能刪除帳戶，請稍後再試。',
    },
    doneTitle: '帳戶已刪除',
    doneMessage: '你的資料已從伺服器及這部手機刪除。',
  },
});
