import type {Links} from '@services/links';
import {linksThrough, type UrlOpener} from '@services/linksThrough';

export interface StandInLinks extends Links {
  hasWhatsApp: boolean;
  /** Every address that opened, `tel:` and `sms:` included. */
  opened: string[];
  timesSettingsOpened: number;
}

export function createStandInLinks(): StandInLinks {
  const opener: UrlOpener = {
    async openURL(url) {
      if (url.startsWith('whatsapp:') && !standIn.hasWhatsApp) {
        throw new Error(`No app opens ${url}`);
      }
      standIn.opened.push(url);
    },
    async openSettings() {
      standIn.timesSettingsOpened += 1;
    },
  };
  const standIn: StandInLinks = {
    ...linksThrough(opener, '?'),
    hasWhatsApp: true,
    opened: [],
    timesSettingsOpened: 0,
  };
  return standIn;
}
