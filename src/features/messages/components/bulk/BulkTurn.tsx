import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useDraft} from '@ustapad/core/hooks/messages/useDraft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {Button, ProgressBar, Screen} from '@components/ui';
import type {BulkRunner} from '../../hooks/useBulkRun';
import {useJustAppeared} from '../../hooks/useJustAppeared';
import {DraftField} from '../compose/DraftField';
import {OpenButton} from '../compose/OpenButton';
import {RecipientCard} from '../compose/RecipientCard';
import {StopButton} from './StopButton';

interface BulkTurnProps {
  runner: BulkRunner;
  ledger: Ledger;
  choice: ChannelChoice;
}

export function BulkTurn({runner, ledger, choice}: BulkTurnProps): ReactNode {
  const {t} = useTranslation();
  const {place, recipients} = runner.run;
  const draft = useDraft(runner.template, ledger);
  const justAppeared = useJustAppeared();
  const progress = t('messages.bulk.progress', {
    place: place + 1,
    total: recipients.length,
  });
  useAnnouncement(`${progress}, ${ledger.customer.name}`);

  return (
    <Screen
      title={t('messages.bulk.title')}
      subtitle={progress}
      actions={<StopButton onStop={runner.stop} />}
      footer={
        <OpenButton
          draft={draft}
          channel={choice.destination.channel}
          isWhatsAppMissing={runner.isWhatsAppMissing}
          disabled={justAppeared}
          busy={runner.isBusy}
          onPress={() => runner.open(choice, draft)}
          beside={
            <Button
              variant="secondary"
              className="min-w-24"
              label={t('messages.bulk.skip')}
              disabled={justAppeared}
              onPress={runner.skip}
            />
          }
        />
      }>
      <ProgressBar fraction={place / recipients.length} label={progress} />
      <RecipientCard ledger={ledger} choice={choice} />
      <DraftField draft={draft} />
    </Screen>
  );
}
