import type {LinkResult, Links} from './links';

export interface UrlOpener {
  /** Rejects when no app takes the address. */
  openURL(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

function dialable(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

export function linksThrough(
  opener: UrlOpener,
  smsBodySeparator: '?' | '&',
): Links {
  function open(url: string): Promise<LinkResult> {
    return opener.openURL(url).then(
      () => 'opened',
      () => 'notInstalled',
    );
  }

  return {
    open,
    call: phone => open(`tel:${dialable(phone)}`),
    sms(phone, text) {
      const body = encodeURIComponent(text);
      return open(`sms:${dialable(phone)}${smsBodySeparator}body=${body}`);
    },
    openSettings: () => opener.openSettings(),
  };
}
