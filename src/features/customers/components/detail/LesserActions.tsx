import type {Ledger} from '@ustapad/core/domain/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ChipRow} from '@components/filters';
import {ActionPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';
import {useShareStatement} from '../../hooks/useShareStatement';
import {StatementSheet} from './StatementSheet';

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
  const statement = useShareStatement(customerId);
  const periodSheet = useToggle();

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
    <>
      <ChipRow>
        <ActionPill
          icon="whatsapp"
          label={t('customers.whatsApp')}
          onPress={() => navigation.navigate('Message', {customerId})}
        />
        <ActionPill
          icon="file-document-outline"
          label={t('statement.action')}
          busy={statement.isSharing}
          onPress={() => statement.share(null)}
        />
        <ActionPill
          icon="calendar-sync-outline"
          label={t('installments.split')}
          onPress={split}
        />
        <ActionPill
          icon="file-clock-outline"
          label={t('statement.forPeriod')}
          onPress={periodSheet.open}
        />
        {ledger.balance > 0 && (
          <ActionPill
            icon="eraser"
            label={t('payments.addWriteOff')}
            onPress={writeOff}
          />
        )}
        {ledger.payments.length > 0 && (
          <ActionPill
            icon="cash-refund"
            label={t('jobs.addRefund')}
            onPress={refund}
          />
        )}
      </ChipRow>
      {periodSheet.isOpen && (
        <StatementSheet ledger={ledger} onClose={periodSheet.close} />
      )}
    </>
  );
}
