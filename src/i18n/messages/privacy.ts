import { defineMessages } from '../defineMessages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    summary: 'What we keep, and what we do not',
    intro: 'Your data is used only to run Flagfall. There is no tracking, and no ad network.',
    linked: 'Collected and linked to your account',
    unlinked: 'Used, but not linked to your account',
    local: 'Never leaves this phone',
    control: 'You are in control',
    controlMessage:
      'We keep your data until you delete your account. You can correct it in the app, take a copy, or erase it all at any time.',
    topics: {
      contactInfo: {
        title: 'Contact info',
        detail: 'Your e-mail address, your name and, if you give it, your phone number.',
      },
      userContent: {
        title: 'What you enter',
        detail:
          'Shifts, income, expenses, vehicles, the last 4 digits of your licence, feedback, and bookings with their passengers’ names, numbers and addresses. This is how a new phone gets your records back.',
      },
      identifiers: {
        title: 'Identifiers',
        detail:
          'Your account number, Apple’s number for you if you sign in with Apple, and this phone’s notification address, for alerts.',
      },
      purchases: {
        title: 'Purchases',
        detail: 'Whether you have a subscription, and until when. We never see your card.',
      },
      location: {
        title: 'Location',
        detail:
          'Only if you allow it, for the GPS fare and for what is nearby. It is worked out on the phone and never sent to Flagfall. When you open a map, Apple or Google sees the area shown.',
      },
      qrCodes: {
        title: 'Payment QR codes',
        detail: 'They are locked in this phone’s secure storage, and are in no backup.',
      },
      photos: {
        title: 'Photos',
        detail: 'A picture is read only to find its QR code. The app’s copy is then deleted.',
      },
      routes: {
        title: 'Where you drive',
        detail: 'No route is uploaded. When you log a GPS fare, only the fare is.',
      },
    },
  },
  zh: {
    title: '私隱',
    summary: '我們保存甚麼，甚麼只留在手機',
    intro: '你的資料只用於落旗的運作。我們不會追蹤你，也沒有使用廣告網絡。',
    linked: '會收集，並連結到你的帳戶',
    unlinked: '會使用，但不連結到你的帳戶',
    local: '永不離開這部手機',
    control: '一切由你決定',
    controlMessage: '資料會保存至你刪除帳戶為止。你可以隨時在程式內更正、匯出或全部刪除。',
    topics: {
      contactInfo: { title: '聯絡資料', detail: '你的電郵地址、稱呼，以及電話號碼（如有填寫）。' },
      userContent: {
        title: '你輸入的內容',
        detail:
          '開工記錄、收入、支出、車輛、執照最後 4 位數字、意見，以及預約（包括乘客的姓名、電話和地址）。有了這些資料，換手機時才可取回記錄。',
      },
      identifiers: {
        title: '識別碼',
        detail: '你的帳戶編號、Apple 給你的編號（如使用 Apple 登入），以及這部手機接收通知的代碼。',
      },
      purchases: { title: '購買記錄', detail: '你有沒有訂閱及到期日。我們看不到你的信用卡資料。' },
      location: {
        title: '位置',
        detail:
          '只在你允許時使用，用於 GPS 估算車費及尋找附近地點。位置在手機內計算，不會傳送給落旗。開啟地圖時，Apple 或 Google 會知道所顯示的範圍。',
      },
      qrCodes: { title: '收款二維碼', detail: '鎖在這部手機的安全儲存區，不會放入任何備份。' },
      photos: { title: '相片', detail: '相片只用來讀取二維碼，讀取後即刪除程式內的副本。' },
      routes: { title: '行車路線', detail: '路線不會上載。記錄 GPS 車費時，只會上載該筆車費。' },
    },
  },
});
