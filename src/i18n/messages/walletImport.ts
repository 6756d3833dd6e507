import { defineMessages } from '../defineMessages';

export const walletImport = defineMessages({
  en: {
    title: '{{scheme}} code',
    findCode: {
      fps: 'In your bank’s app, open your FPS QR code for receiving money. Leave the amount empty.',
      payme: 'In PayMe, open your own PayCode. Leave the amount empty.',
      alipay: 'In Alipay or AlipayHK, open your code for receiving money, not the one for paying.',
      wechat: 'In WeChat, open your code for receiving money, not the one for paying.',
    },
    savePicture: 'Save the code as a picture, or take a screenshot.',
    addPicture: 'Choose that picture here. If your code is printed, take a photo of it.',
    choosePicture: 'Choose a picture',
    openCamera: 'Take a photo',
    camera: {
      hint: 'Get the whole code in the frame',
      shutter: 'Take photo',
      torchOn: 'Light on',
      torchOff: 'Light off',
      allow: 'Allow camera',
      permissionTitle: 'The camera is not allowed',
      permissionMessage: 'Flagfall uses it only to read your code. The photo is not kept.',
    },
    reading: 'Looking for the code',
    problems: {
      noCode: {
        title: 'No QR code found',
        message: 'Try a screenshot, or a sharp photo of the whole code without glare.',
      },
      spendingCode: {
        title: 'This code spends your money',
        message:
          'Anyone who scans it can charge your account, so never show it to a passenger. Use your code for receiving money.',
      },
      badChecksum: {
        title: 'This FPS code is damaged',
        message:
          'Its check digits do not match, so it may have been altered. Get a new one from your bank’s app.',
      },
      tooLong: {
        title: 'This code is too long',
        message: 'It has over 1,024 characters, so it is not a payment code. Try another picture.',
      },
      unreadableFile: {
        title: 'This picture could not be opened',
        message: 'Choose another picture, or take a screenshot of this one.',
      },
      cameraFailed: {
        title: 'The camera did not work',
        message: 'Close other apps that use it and try again, or choose a picture.',
      },
    },
    chooseTitle: 'Which code do you want?',
    chooseMessage: 'This picture has more than one. If unsure, use a picture of one code alone.',
    choice: '{{scheme}}: {{detail}}',
    unknownScheme: 'Other',
    otherSlotTitle: 'This code is for {{scheme}}',
    otherSlotMessage: 'You chose {{slot}}. Add it under {{scheme}} instead?',
    useOtherSlot: 'Add to {{scheme}}',
    unknownTitle: 'This does not look like a code for {{scheme}}',
    unknownMessage: 'Use it only if you are sure that it pays you. It reads:\n{{payload}}',
    useAnyway: 'Use it anyway',
    limitAdvice: 'A permanent code with no amount works for every fare.',
    replaces: 'Saving replaces your current {{scheme}} code.',
    saveAnyway: 'Save anyway',
    savedTitle: 'Saved. Try one test scan',
    savedMessage: 'Scan it with another phone, and check that your name appears. No need to pay.',
  },
  zh: {
    title: '{{scheme}}收款碼',
    findCode: {
      fps: '在銀行 App 開啟你的轉數快收款二維碼，金額請留空。',
      payme: '在 PayMe 開啟你自己的 PayCode，金額請留空。',
      alipay: '在支付寶或 AlipayHK 開啟「收款碼」，不是「付款碼」。',
      wechat: '在微信開啟「收款碼」，不是「付款碼」。',
    },
    savePicture: '把收款碼存為圖片，或者截圖。',
    addPicture: '回來選擇該圖片。如果收款碼是印出來的，可以直接影相。',
    choosePicture: '選擇圖片',
    openCamera: '用相機影相',
    camera: {
      hint: '請把整個二維碼放入框內',
      shutter: '影相',
      torchOn: '開燈',
      torchOff: '關燈',
      allow: '允許使用相機',
      permissionTitle: '未獲准使用相機',
      permissionMessage: '落旗只會用相機讀取收款碼，相片不會保留。',
    },
    reading: '正在尋找二維碼',
    problems: {
      noCode: {
        title: '找不到二維碼',
        message: '請改用截圖，或者避開反光，把整個二維碼影清楚。',
      },
      spendingCode: {
        title: '這是付款碼，會扣你的錢',
        message: '任何人掃描後都可以從你的戶口扣款，切勿給乘客看。請改用「收款碼」。',
      },
      badChecksum: {
        title: '這個轉數快碼已損壞',
        message: '校驗碼不符，內容可能被改動過。請在銀行 App 重新取得收款碼。',
      },
      tooLong: {
        title: '這個二維碼太長',
        message: '內容超過 1,024 個字元，不是收款碼。請改用另一張圖片。',
      },
      unreadableFile: {
        title: '未能開啟這張圖片',
        message: '請選擇另一張，或者先把它截圖。',
      },
      cameraFailed: {
        title: '未能使用相機',
        message: '請關閉其他正使用相機的程式再試，或者改為選擇圖片。',
      },
    },
    chooseTitle: '要加入哪一個？',
    chooseMessage: '圖片內有多過一個二維碼。如不肯定，請改用只有一個碼的圖片。',
    choice: '{{scheme}}：{{detail}}',
    unknownScheme: '其他',
    otherSlotTitle: '這是{{scheme}}收款碼',
    otherSlotMessage: '你剛才選了{{slot}}。要改為加入{{scheme}}嗎？',
    useOtherSlot: '加入{{scheme}}',
    unknownTitle: '這不像{{scheme}}收款碼',
    unknownMessage: '請先確定款項會存入你的戶口。二維碼內容：\n{{payload}}',
    useAnyway: '仍然使用',
    limitAdvice: '建議改用不設金額的永久收款碼，每程都適用。',
    replaces: '儲存後會取代現有的{{scheme}}收款碼。',
    saveAnyway: '仍然儲存',
    savedTitle: '已儲存，請試掃一次',
    savedMessage: '用另一部手機掃描，確認顯示的是你的名字，毋須真的付款。',
  },
});
