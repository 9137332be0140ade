import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {Button, ProgressBar, Screen} from '@components/ui';
import type {BulkRunner} from '../../hooks/useBulkRun';
import {useDraft} from '@ustapad/core/hooks/messages/useDraft';
import {DraftField} from '../compose/DraftField';
import {OpenButton} from '../compose/OpenButton';
import {RecipientCard} from '../compose/RecipientCard';
import {StopButton} from './StopButton';

interface BulkTurnProps {
  runner: BulkRunner;
  ledger: Ledger;
}

export function BulkTurn({runner, ledger}: BulkTurnProps): ReactNode {
  const {t} = useTranslation();
  const {place, recipients} = runner.run;
  const draft = useDraft(runner.template, ledger);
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
          channel={runner.channel}
          busy={runner.isBusy}
          onPress={() => runner.open(draft.text)}
          beside={
            <Button
              variant="secondary"
              className="min-w-24"
              label={t('messages.bulk.skip')}
              onPress={runner.skip}
            />
          }
        />
      }>
      <ProgressBar fraction={place / recipients.length} label={progress} />
      <RecipientCard ledger={ledger} />
      <DraftField draft={draft} />
    </Screen>
  );
}
