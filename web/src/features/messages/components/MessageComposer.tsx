import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useComposer} from '@ustapad/core/hooks/messages/useComposer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {closeDialog} from '@/store/dialog.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {DiscardQuestion} from '@components/dialogs/DiscardQuestion';
import {DraftFields} from './DraftFields';
import {OpenLink} from './OpenLink';
import {TemplateChoices} from './TemplateChoices';

interface MessageComposerProps {
  ledger: Ledger;
  choice: ChannelChoice;
}

export function MessageComposer({
  ledger,
  choice,
}: MessageComposerProps): ReactNode {
  const {t} = useTranslation();
  const {templates, template, chooseTemplate, draft} = useComposer(ledger);
  const guard = useDiscardGuard(draft.hasEdits, closeDialog);
  return (
    <Dialog
      title={t('messages.title')}
      subtitle={ledger.customer.name}
      onClose={guard.askToClose}>
      <DialogBody>
        <TemplateChoices
          templates={templates}
          chosenId={template.id}
          onChoose={chooseTemplate}
        />
        <DraftFields draft={draft} choice={choice} />
      </DialogBody>
      <DiscardQuestion guard={guard} />
      <DialogFooter>
        <OpenLink
          customerId={ledger.customer.id}
          template={template}
          destination={choice.destination}
          draft={draft}
          onOpened={closeDialog}
        />
      </DialogFooter>
    </Dialog>
  );
}
