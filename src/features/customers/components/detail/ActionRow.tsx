import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {overpaid} from '@ustapad/core/domain/ledger/refunds';
import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CHANNEL_ICONS} from '@components/customers';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';
import {useShareStatement} from '../../hooks/useShareStatement';
import {LabelledIcon} from './LabelledIcon';
import {MoreActions} from './MoreActions';
import {VisitAction} from './VisitAction';

interface ActionRowProps {
  ledger: Ledger;
  reveal: (tab: EntryTab) => void;
}

export function ActionRow({ledger, reveal}: ActionRowProps): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const statement = useShareStatement(ledger);
  const channel =
    useChannelChoice(ledger.customer)?.destination.channel ?? 'whatsapp';

  function split(): void {
    navigation.navigate('InstallmentPlan', {customerId});
    reveal('installments');
  }

  function writeOff(): void {
    navigation.navigate('PaymentEdit', {customerId, kind: 'write_off'});
    reveal('payments');
  }

  function refund(): void {
    navigation.navigate('JobEdit', {customerId, kind: 'refund'});
    reveal('jobs');
  }

  return (
    <View className="flex-row">
      <LabelledIcon
        icon={CHANNEL_ICONS[channel]}
        label={t(`messages.channels.${channel}`)}
        onPress={() => navigation.navigate('Message', {customerId})}
      />
      <LabelledIcon
        icon="file-document-outline"
        label={t('statement.action')}
        shortLabel={t('customers.shortAction.statement')}
        busy={statement.isSharing}
        onPress={() => statement.share(null)}
      />
      {overpaid(ledger) > 0 ? (
        <LabelledIcon
          icon="cash-refund"
          label={t('jobs.addRefund')}
          onPress={refund}
        />
      ) : (
        <LabelledIcon
          icon="calendar-sync-outline"
          label={t('installments.split')}
          shortLabel={t('customers.shortAction.split')}
          onPress={split}
        />
      )}
      <VisitAction ledger={ledger} />
      <MoreActions
        ledger={ledger}
        onEmailStatement={() => statement.email(null)}
        onWriteOff={writeOff}
        onRefund={refund}
      />
    </View>
  );
}
