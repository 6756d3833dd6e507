import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    sections: {
      fares: 'Logging fares',
      notifications: 'Notifications',
      backup: 'Backup',
      help: 'Help',
      account: 'Account',
    },
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    methodKeys: 'Payment keys on Home',
    methodKeysHint: 'Key 1 is at the top. Tap a key to change it.',
    changeKeyTitle: 'Change the {{method}} key',
    swapKey: 'Swap with {{method}}',
    replaceKey: 'Change to {{method}}',
    resetKeys: 'Reset the keys',
    speech: 'Say each saved amount aloud',
    speechHint: 'Hear that it is right without looking at the screen.',
    speechLocales: { off: 'Off', 'zh-Hant': 'In Cantonese', en: 'In English' },
    voiceMissing:
      'This phone has no voice for that language. Add one in the phone’s text-to-speech settings.',
    signedInAs: 'Signed in as',
    version: 'Flagfall version {{version}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Reminders stop until you sign in again. Removing the records also removes your QR codes, which are stored nowhere else.',
    signOutKeep: 'Sign out and keep records',
    signOutErase: 'Sign out and remove records',
    eraseUnsentMessage: 'Those changes exist only on this phone. Removing them cannot be undone.',
    eraseUnsentConfirm: 'Remove them anyway',
  },
  zh: {
    title: '設定',
    sections: {
      fares: '記車費',
      notifications: '通知',
      backup: '備份',
      help: '支援',
      account: '帳戶',
    },
    language: '語言',
    theme: '外觀',
    themes: { system: '跟隨手機', light: '淺色', dark: '深色' },
    textSize: '字體大小',
    methodKeys: '主頁的收款鍵',
    methodKeysHint: '1 號鍵在最上面，按一下即可更換。',
    changeKeyTitle: '更換「{{method}}」鍵',
    swapKey: '與「{{method}}」對調',
    replaceKey: '改為「{{method}}」',
    resetKeys: '還原預設',
    speech: '儲存後讀出金額',
    speechHint: '不用看手機，也知道有沒有記錯。',
    speechLocales: { off: '不讀', 'zh-Hant': '廣東話', en: '英語' },
    voiceMissing: '這部手機沒有這種語言的語音，請到手機的文字轉語音設定加入。',
    signedInAs: '登入的電郵地址',
    version: '落旗版本 {{version}}',
    signOut: '登出',
    signOutTitle: '登出？',
    signOutMessage:
      '登出後預約提醒不會響，直至你再次登入。如選擇移除記錄，只存在這部手機的收款碼也會一併移除。',
    signOutKeep: '登出並保留記錄',
    signOutErase: '登出並移除手機上的記錄',
    eraseUnsentMessage: '這些改動只存在這部手機，移除後不能還原。',
    eraseUnsentConfirm: '仍然移除',
  },
});

export const more = defineMessages({
  en: {
    profile: 'Profile and vehicles',
    shiftsSummary: 'Income by week, month and tax year',
    wallet: 'Wallet',
    walletSummary: 'Your payment QR codes',
    settingsSummary: 'Language, text size, notifications',
  },
  zh: {
    profile: '個人資料及車輛',
    shiftsSummary: '每週、每月及課稅年度的收入',
    wallet: '錢包',
    walletSummary: '你的收款二維碼',
    settingsSummary: '語言、字體大小、通知',
  },
});

export const upload = defineMessages({
  en: {
    uploaded: 'Everything is uploaded',
    unsent_one: '{{count, number}} record is not uploaded',
    unsent_other: '{{count, number}} records are not uploaded',
    lastSynced: 'Last synced {{day}} {{time}}',
    failed: 'The last sync did not work. Your records are safe on this phone, and we keep trying.',
    refused_one:
      'The server refused this record. It is kept on this phone. Check it, then sync again.',
    refused_other:
      'The server refused {{count, number}} records. They are kept on this phone. Check them, then sync again.',
    kinds: { profile: 'Profile', vehicle: 'Vehicle', shift: 'Shift', booking: 'Booking' },
    deleted: '{{kind}} (deleted)',
    syncNow: 'Sync now',
  },
  zh: {
    uploaded: '所有記錄已上載',
    unsent_other: '有 {{count, number}} 項記錄尚未上載',
    lastSynced: '上次同步：{{day}} {{time}}',
    failed: '剛才未能同步。記錄仍安全存在這部手機，我們會繼續嘗試。',
    refused_other: '伺服器拒收 {{count, number}} 項記錄。記錄仍保留在手機，請檢查後再同步。',
    kinds: { profile: '個人資料', vehicle: '車輛', shift: '開工記錄', booking: '預約' },
    deleted: '{{kind}}（已刪除）',
    syncNow: '立即同步',
  },
});
