import type {Language} from '@ustapad/core/domain/records/records';

import type {Mail} from './mailer';

export function confirmationMail(
  language: Language,
  code: string,
  hours: number,
): Omit<Mail, 'to'> {
  const {subject, paragraphs} = {
    en: {
      subject: 'Confirm your email for Ustapad',
      paragraphs: [
        'Enter this code in Ustapad to confirm that this address is yours:',
        code,
        `It works for ${hours} hours. Do not share it with anyone.`,
        'If you do not use Ustapad, someone mistyped their address. You can ignore this email.',
      ],
    },
    tr: {
      subject: 'Ustapad e-posta doğrulama kodunuz',
      paragraphs: [
        'Bu adresin size ait olduğunu doğrulamak için bu kodu Ustapad uygulamasına girin:',
        code,
        `Kod ${hours} saat geçerlidir. Kimseyle paylaşmayın.`,
        'Ustapad kullanmıyorsanız biri adresini yanlış yazmış olabilir. Bu e-postayı dikkate almayın.',
      ],
    },
  }[language];
  return {subject, text: paragraphs.join('\n\n')};
}
