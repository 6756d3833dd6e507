import { defineMessages } from '../defineMessages';

export const subscription = defineMessages({
  en: {
    title: 'Subscription',
    adLabel: 'Ad',
    fallbackAd: 'Remove ads with a subscription',
    summaries: { active: 'Subscribed, no ads', inactive: 'Free, with ads', unknown: 'Checking' },
    planName: 'Flagfall without ads',
    periods: { month: 'a month', year: 'a year' },
    noAds: 'No ads on Home',
    toolsStayFree: 'Every tool is free, with or without a subscription',
    renewal:
      'It renews automatically. Cancel at any time under Subscriptions in the App Store or Google Play.',
    buy: 'Subscribe',
    restore: 'Restore purchase',
    planFailed: 'The price could not be fetched from the store. Check the connection.',
    unavailableTitle: 'Purchases are not available',
    unavailableMessage:
      'This version of Flagfall cannot sell a subscription. Every tool is free to use.',
    unconfirmed:
      'Your subscription could not be checked for more than 7 days. Connect, and the ads will go again.',
    activeTitle: 'You are subscribed',
    activeMessage: 'Ads are off. Thank you for supporting Flagfall.',
    validUntil: 'Valid until',
    granted: 'This subscription was set up for you by Flagfall. It does not renew by itself.',
    problems: {
      cancelled: 'Purchase cancelled. You were not charged.',
      pending: 'The payment is waiting for approval. The ads will go once it is through.',
      purchaseFailed:
        'The purchase did not go through. Check the connection and your payment method, then try again.',
      nothingToRestore: 'This store account has no subscription to restore.',
      restoreFailed: 'The store could not be reached. Check the connection and try again.',
    },
  },
  zh: {
    title: '訂閱',
    adLabel: '廣告',
    fallbackAd: '訂閱即可移除廣告',
    summaries: { active: '已訂閱，沒有廣告', inactive: '免費版，有廣告', unknown: '查核中' },
    planName: '落旗無廣告版',
    periods: { month: '每月', year: '每年' },
    noAds: '主頁不再顯示廣告',
    toolsStayFree: '不論是否訂閱，所有功能都免費',
    renewal: '訂閱會自動續期，可隨時在 App Store 或 Google Play 的「訂閱」取消。',
    buy: '立即訂閱',
    restore: '恢復購買',
    planFailed: '未能從商店取得價錢，請檢查網絡。',
    unavailableTitle: '暫不提供購買',
    unavailableMessage: '這個版本的落旗未能購買訂閱，所有功能照常免費使用。',
    unconfirmed: '已超過 7 日未能查核你的訂閱。連接網絡後，廣告便會再次消失。',
    activeTitle: '你已訂閱',
    activeMessage: '廣告已移除，多謝支持落旗。',
    validUntil: '有效期至',
    granted: '這個訂閱由落旗為你開通，不會自動續期。',
    problems: {
      cancelled: '已取消購買，沒有收費。',
      pending: '付款正等候批核，完成後廣告便會消失。',
      purchaseFailed: '購買未能完成。請檢查網絡及付款方式，然後再試。',
      nothingToRestore: '這個商店帳戶沒有可以恢復的訂閱。',
      restoreFailed: '未能連接商店，請檢查網絡後再試。',
    },
  },
});
