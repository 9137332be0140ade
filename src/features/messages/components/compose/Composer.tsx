import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useComposer} from '@ustapad/core/hooks/messages/useComposer';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {ChipRow, FilterChip} from '@components/filters';
import {ClearSnackbar, LeaveGuard, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {useMessenger} from '../../hooks/useMessenger';
import {TemplatesButton} from '../templates/TemplatesButton';
import {DraftField} from './DraftField';
import {OpenButton} from './OpenButton';
import {RecipientCard} from './RecipientCard';

interface ComposerProps {
  ledger: Ledger;
  choice: ChannelChoice;
}

export function Composer({ledger, choice}: ComposerProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {templates, template, chooseTemplate, draft} = useComposer(ledger);
  const messenger = useMessenger(template);
  const {run, isRunning} = useAction();
  const wasOpened = useRef(false);

  async function open(): Promise<void> {
    if (wasOpened.current) return;
    wasOpened.current = await messenger.open(ledger.customer.id, choice, draft);
    if (wasOpened.current && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('messages.title')}
      actions={<TemplatesButton />}
      footer={
        <OpenButton
          draft={draft}
          channel={choice.destination.channel}
          isWhatsAppMissing={messenger.isWhatsAppMissing}
          busy={isRunning}
          onPress={() => run(open)}
        />
      }>
      <RecipientCard ledger={ledger} choice={choice} />
      <ChipRow>
        {templates.map(({id, name}) => (
          <FilterChip
            key={id}
            role="radio"
            label={name}
            selected={id === template.id}
            onPress={() => chooseTemplate(id)}
          />
        ))}
      </ChipRow>
      <DraftField draft={draft} />
      <ClearSnackbar />
      <LeaveGuard
        when={draft.hasEdits}
        unless={() => wasOpened.current}
        title={t('common.discard.title')}
        message={t('messages.unsent')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
      />
    </Screen>
  );
}
