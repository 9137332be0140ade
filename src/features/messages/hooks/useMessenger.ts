import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';
import type {Recipient} from '@ustapad/core/domain/messages/reach';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import {smsLink, whatsAppLink} from '@ustapad/core/domain/phones/phone';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';

const LINKS = {whatsApp: whatsAppLink, sms: smsLink};

export type Channel = keyof typeof LINKS;

interface Messenger {
  /** WhatsApp, until it turns out to be missing. */
  channel: Channel;
  /** True if the other app opened. Whether the user then sent it cannot be known. */
  open: (recipient: Recipient, text: string) => Promise<boolean>;
}

export function useMessenger(template: MessageTemplate): Messenger {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {links} = useServices();
  const snackbar = useSnackbar();
  const errorText = useErrorText();
  const [channel, setChannel] = useState<Channel>('whatsApp');

  async function open(
    {ledger, number}: Recipient,
    text: string,
  ): Promise<boolean> {
    const result = await links.open(LINKS[channel](number, text));
    if (result === 'notInstalled') {
      if (channel === 'sms') snackbar.show(t('messages.smsFailed'));
      setChannel('sms');
      return false;
    }
    // The message has opened even if the note of it cannot be saved.
    await noteMessageOpened(db, ledger.customer.id, template).catch(
      (error: unknown) => snackbar.show(errorText(error)),
    );
    return true;
  }

  return {channel, open};
}
