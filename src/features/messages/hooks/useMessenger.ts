import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';
import {appLink, type Letter} from '@ustapad/core/domain/messages/messageLinks';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useLinkedText} from '@ustapad/core/hooks/statementLinks/useLinkedText';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';

interface Messenger {
  isWhatsAppMissing: boolean;
  /** True if the other app opened. Whether the user then sent it cannot be known. */
  open: (
    customerId: Id,
    choice: ChannelChoice,
    letter: Letter,
  ) => Promise<boolean>;
}

export function useMessenger(template: MessageTemplate): Messenger {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {links} = useServices();
  const snackbar = useSnackbar();
  const errorText = useErrorText();
  const withLink = useLinkedText();
  const [isWhatsAppMissing, setIsWhatsAppMissing] = useState(false);

  async function open(
    customerId: Id,
    {destination, choose}: ChannelChoice,
    letter: Letter,
  ): Promise<boolean> {
    const {channel} = destination;
    const {text, lacksLink} = await withLink(customerId, letter.text);
    const address = appLink(destination, {...letter, text});
    if ((await links.open(address)) === 'opened') {
      if (lacksLink) snackbar.show(t('statementLink.leftOut'));
      // The message has opened even if the note of it cannot be saved.
      await noteMessageOpened(db, customerId, template, channel).catch(
        (error: unknown) => snackbar.show(errorText(error)),
      );
      return true;
    }
    if (channel === 'whatsapp') {
      setIsWhatsAppMissing(true);
      choose('sms');
    } else snackbar.show(t(`messages.cannotOpen.${channel}`));
    return false;
  }

  return {isWhatsAppMissing, open};
}
