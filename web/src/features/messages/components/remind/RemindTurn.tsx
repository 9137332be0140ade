import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {BulkRun} from '@ustapad/core/domain/messages/bulkSend';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useDraft} from '@ustapad/core/hooks/messages/useDraft';
import {useLastReminded} from '@ustapad/core/hooks/messages/useLastReminded';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {DiscardQuestion} from '@components/dialogs/DiscardQuestion';
import {Bar} from '@components/ui/Bar';
import {Button} from '@components/ui/Button';
import {DraftFields} from '../DraftFields';
import {OpenLink} from '../OpenLink';

interface RemindTurnProps {
  run: BulkRun;
  template: MessageTemplate;
  ledger: Ledger;
  choice: ChannelChoice;
  onOpened(): void;
  onSkip(): void;
  onStop(): void;
}

export function RemindTurn({
  run: {place, recipients},
  template,
  ledger,
  choice,
  onOpened,
  onSkip,
  onStop,
}: RemindTurnProps): ReactNode {
  const {t} = useTranslation();
  const draft = useDraft(template, ledger);
  const guard = useDiscardGuard(draft.hasEdits, onStop);
  const lastReminded = useLastReminded(ledger.lastRemindedAt);
  const progress = t('messages.bulk.progress', {
    place: place + 1,
    total: recipients.length,
  });
  return (
    <Dialog
      title={ledger.customer.name}
      subtitle={`${progress} · ${lastReminded}`}
      onClose={guard.askToClose}>
      <DialogBody>
        <Bar share={place / recipients.length} tone="brand" />
        <DraftFields draft={draft} choice={choice} />
      </DialogBody>
      <DiscardQuestion guard={guard} />
      <DialogFooter>
        <Button className="mr-auto" onClick={guard.askToClose}>
          {t('messages.bulk.stop')}
        </Button>
        <Button onClick={() => onSkip()}>{t('messages.bulk.skip')}</Button>
        <OpenLink
          customerId={ledger.customer.id}
          template={template}
          destination={choice.destination}
          draft={draft}
          onOpened={onOpened}
        />
      </DialogFooter>
    </Dialog>
  );
}
