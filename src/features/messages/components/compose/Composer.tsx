import type {Recipient} from '@ustapad/core/domain/messages/reach';
import {useComposer} from '@ustapad/core/hooks/messages/useComposer';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {ChipRow, FilterChip} from '@components/filters';
import {LeaveGuard, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {useMessenger} from '../../hooks/useMessenger';
import {TemplatesButton} from '../templates/TemplatesButton';
import {DraftField} from './DraftField';
import {OpenButton} from './OpenButton';
import {RecipientCard} from './RecipientCard';

/** More would push the message and its warnings out of sight. */
const MOST_WRAPPED_CHIPS = 5;

export function Composer({recipient}: {recipient: Recipient}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {templates, template, chooseTemplate, draft} = useComposer(
    recipient.ledger,
  );
  const messenger = useMessenger(template);
  const {run, isRunning} = useAction();
  const wasOpened = useRef(false);

  async function open(): Promise<void> {
    if (wasOpened.current) return;
    wasOpened.current = await messenger.open(recipient, draft.text);
    if (wasOpened.current && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('messages.whatsApp')}
      actions={<TemplatesButton />}
      footer={
        <OpenButton
          draft={draft}
          channel={messenger.channel}
          busy={isRunning}
          onPress={() => run(open)}
        />
      }>
      <RecipientCard ledger={recipient.ledger} />
      <ChipRow wrap={templates.length <= MOST_WRAPPED_CHIPS}>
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
