import type { Mail } from '../mail/mailer';

export function composeCodeMail(to: string, code: string, lifetimeMinutes: number): Mail {
  return {
    to,
    subject: `${code} 落旗登入驗證碼 Flagfall sign-in code`,
    text: [
      `你的落旗登入驗證碼是 ${code}，${lifetimeMinutes} 分鐘內有效。`,
      '請勿告訴任何人。如果你沒有要求登入，可以不用理會這封電郵。',
      '',
      `Your Flagfall sign-in code is ${code}. It works for ${lifetimeMinutes} minutes.`,
      'Do not share it. If you did not ask to sign in, you can ignore this message.',
    ].join('\n'),
  };
}
