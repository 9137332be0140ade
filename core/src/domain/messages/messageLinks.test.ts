import {expect, it} from 'vitest';

import {appLink, browserLink, mailtoLink} from './messageLinks';

const letter = {subject: 'Güneş & Oğlu', text: 'Borç: ₺5 & %10 + #3? 🙏'};
const to = '905012345678';

it.each([
  ['whatsapp', 'text'],
  ['sms', 'body'],
  ['email', 'body'],
])('carries a message whole by %s', (channel, parameter) => {
  const link = new URL(appLink({channel, to}, letter));

  expect(link.searchParams.get(parameter)).toBe(letter.text);
});

it('takes a browser to WhatsApp with no redirect', () => {
  expect(
    browserLink({channel: 'whatsapp', to}, {subject: '', text: '🙏'}),
  ).toBe('https://api.whatsapp.com/send?phone=905012345678&text=%F0%9F%99%8F');
});

it('gives an email its recipient, subject and lines', () => {
  expect(
    mailtoLink('oya@example.com', {subject: 'A & B', text: 'One\nTwo'}),
  ).toBe('mailto:oya@example.com?subject=A%20%26%20B&body=One%0D%0ATwo');
});

it('lets no email address add a recipient', () => {
  const link = new URL(mailtoLink('a?bcc=b@example.com', letter));

  expect([...link.searchParams.keys()]).toEqual(['subject', 'body']);
});
