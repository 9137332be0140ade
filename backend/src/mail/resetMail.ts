import type {Language} from '@ustapad/core/domain/records/records';

import type {Mail} from './mailer';

export function resetMail(
  language: Language,
  code: string,
  minutes: number,
): Omit<Mail, 'to'> {
  const {subject, paragraphs} = {
    en: {
      subject: 'Your Ustapad password reset code',
      paragraphs: [
        'Enter this code in Ustapad to choose a new password:',
        code,
        `It works once, for ${minutes} minutes. Do not share it with anyone.`,
        'If you did not ask for it, ignore this email. Your password stays the same.',
      ],
    },
    tr: {
      subject: 'Ustapad şifre sıfırlama kodunuz',
      paragraphs: [
        'Yeni şifrenizi belirlemek için bu kodu Ustapad uygulamasına girin:',
        code,
        `Kod ${minutes} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın.`,
        'Kodu siz istemediyseniz bu e-postayı dikkate almayın. Şifreniz değişmez.',
      ],
    },
  }[language];
  return {subject, text: paragraphs.join('\n\n')};
}
