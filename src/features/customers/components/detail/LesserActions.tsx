import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {overpaid} from '@ustapad/core/domain/ledger/refunds';
import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CHANNEL_ICONS} from '@components/customers';
import {ActionPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';
import {useShareStatement} from '../../hooks/useShareStatement';
import {MoreActions} from './MoreActions';

interface LesserActionsProps {
  ledger: Ledger;
  showTab: (tab: EntryTab) => void;
}

export function LesserActions({
  ledger,
  showTab,
}: LesserActionsProps): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const statement = useShareStatement(ledger);
  const channel =
    useChannelChoice(ledger.customer)?.destination.channel ?? 'whatsapp';

  function split(): void {
    navigation.navigate('InstallmentPlan', {customerId});
    showTab('installments');
  }

  function writeOff(): void {
    navigation.navigate('PaymentEdit', {customerId, kind: 'write_off'});
    showTab('payments');
  }

  function refund(): void {
    navigation.navigate('JobEdit', {customerId, kind: 'refund'});
    showTab('jobs');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionPill
        grow
        icon={CHANNEL_ICONS[channel]}
        label={t(`messages.channels.${channel}`)}
        onPress={() => navigation.navigate('Message', {customerId})}
      />
      <ActionPill
        grow
        icon="file-document-outline"
        label={t('statement.action')}
        busy={statement.isSharing}
        onPress={() => statement.share(null)}
      />
      {overpaid(ledger) > 0 ? (
        <ActionPill
          grow
          icon="cash-refund"
          label={t('jobs.addRefund')}
          onPress={refund}
        />
      ) : (
        <ActionPill
          grow
          icon="calendar-sync-outline"
          label={t('installments.split')}
          onPress={split}
        />
      )}
      <MoreActions
        ledger={ledger}
        onEmailStatement={() => statement.email(null)}
        onWriteOff={writeOff}
        onRefund={refund}
      />
    </View>
  );
}
