import {
  currentRecipient,
  markOpened,
  skipCurrent,
  skipUnreachable,
  stopRun,
  type BulkRun,
} from '@ustapad/core/domain/messages/bulkSend';
import type {Letter} from '@ustapad/core/domain/messages/messageLinks';
import type {Recipient} from '@ustapad/core/domain/messages/reach';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState} from 'react';

import {useAction} from '@/hooks/useAction';
import {writeBulkMessage, type BulkMessage} from '../bulkMessage.repository';
import {useMessenger} from './useMessenger';

export interface BulkRunner {
  run: BulkRun;
  template: MessageTemplate;
  /** Null once the run has finished. */
  recipient: Recipient | null;
  isWhatsAppMissing: boolean;
  isBusy: boolean;
  open: (choice: ChannelChoice, letter: Letter) => void;
  skip: () => void;
  stop: () => void;
}

export function useBulkRun({
  run: started,
  templateId = '',
  templateName,
}: BulkMessage): BulkRunner {
  const account = useAccount();
  const book = useBook(whole => whole);
  const template = {id: templateId, name: templateName, body: started.body};
  const messenger = useMessenger(template);
  const action = useAction();
  const [lastStep, setLastStep] = useState(started);
  // Another device may delete a customer, or their number, at any moment.
  const run = skipUnreachable(lastStep, book);
  const recipient = currentRecipient(run, book);

  function savePlace(place: BulkRun): Promise<void> {
    return writeBulkMessage(account.db, {run: place, templateId, templateName});
  }

  function moveTo(next: BulkRun): Promise<void> {
    setLastStep(next);
    return savePlace(next);
  }

  async function open(choice: ChannelChoice, letter: Letter): Promise<void> {
    if (!recipient) return;
    const next = markOpened(run, book);
    // Saved first: Android may kill the app once WhatsApp is in front.
    await savePlace(next);
    if (await messenger.open(recipient.ledger.customer.id, choice, letter))
      setLastStep(next);
    else await savePlace(run);
  }

  return {
    run,
    template,
    recipient,
    isWhatsAppMissing: messenger.isWhatsAppMissing,
    isBusy: action.isRunning,
    open: (choice, letter) => void action.run(() => open(choice, letter)),
    skip: () => void action.run(() => moveTo(skipCurrent(run, book))),
    stop: () => void action.run(() => moveTo(stopRun(run))),
  };
}
