import type {Destination} from './destinations';

export interface Letter {
  /** Only an email has a place for it. */
  subject: string;
  text: string;
}

export function mailtoLink(email: string, letter?: Letter): string {
  const link = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!letter) return link;
  const subject = encodeURIComponent(letter.subject);
  // RFC 6068 asks for CRLF between lines.
  const body = encodeURIComponent(letter.text.replace(/\r?\n/g, '\r\n'));
  return `${link}?subject=${subject}&body=${body}`;
}

/** For the phone, where opening it fails when the app is not installed. */
export function appLink({channel, to}: Destination, letter: Letter): string {
  const text = encodeURIComponent(letter.text);
  switch (channel) {
    case 'whatsapp':
      return `whatsapp://send?phone=${to}&text=${text}`;
    case 'sms':
      // Android reads the body after `?`, and iOS after `&`.
      return `sms:+${to}?&body=${text}`;
    case 'email':
      return mailtoLink(to, letter);
  }
}

/** For the panel. Not `wa.me`, whose redirect is reported to damage emoji. */
export function browserLink(destination: Destination, letter: Letter): string {
  return appLink(destination, letter).replace(
    /^whatsapp:\/\//,
    'https://api.whatsapp.com/',
  );
}
