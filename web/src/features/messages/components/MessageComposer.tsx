import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useComposer} from '@ustapad/core/hooks/messages/useComposer';
import type {ReactNode} from 'react';

import {closeDialog} from '@/store/dialog.store';
import {DialogBody, DialogFooter} from '@components/dialogs/Dialog';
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
  const {templates, template, chooseTemplate, draft} = useComposer(ledger);
  return (
    <>
      <DialogBody>
        <TemplateChoices
          templates={templates}
          chosenId={template.id}
          onChoose={chooseTemplate}
        />
        <DraftFields draft={draft} choice={choice} />
      </DialogBody>
      <DialogFooter>
        <OpenLink
          customerId={ledger.customer.id}
          template={template}
          destination={choice.destination}
          draft={draft}
          onOpened={closeDialog}
        />
      </DialogFooter>
    </>
  );
}
