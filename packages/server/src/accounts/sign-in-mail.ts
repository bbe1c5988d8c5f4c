import type { Language } from '@anouta/core';
import type { Mail } from '../mail/mailer';

export function composeSignInMail(
  to: string,
  language: Language,
  code: string,
  lifetimeMinutes: number,
): Mail {
  if (language === 'en') {
    return {
      to,
      subject: 'Your Anouta sign-in code',
      text: [
        'Enter this code in the Anouta app to sign in:',
        code,
        `It works once, for the next ${lifetimeMinutes} minutes. Please don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: '【あのうた】確認コードのお知らせ',
    text: [
      '「あのうた」アプリに、次の確認コードを入力してください。',
      code,
      `このコードは${lifetimeMinutes}分間、一度だけお使いいただけます。ほかの方には教えないでください。`,
      'お心当たりのない場合は、このメールを削除してください。',
    ].join('\n\n'),
  };
}
