import type {Links} from '@services/links';

export interface StandInLinks extends Links {
  hasWhatsApp: boolean;
  /** Every address that opened, `tel:` and `sms:` included. */
  opened: string[];
  timesSettingsOpened: number;
}

export function createStandInLinks(): StandInLinks {
  const standIn: StandInLinks = {
    hasWhatsApp: true,
    opened: [],
    timesSettingsOpened: 0,
    async open(url) {
      if (url.startsWith('whatsapp:') && !standIn.hasWhatsApp) {
        return 'notInstalled';
      }
      standIn.opened.push(url);
      return 'opened';
    },
    async openSettings() {
      standIn.timesSettingsOpened += 1;
    },
  };
  return standIn;
}
