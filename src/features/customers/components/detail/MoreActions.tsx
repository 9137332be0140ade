import type {Ledger} from '@ustapad/core/domain/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ActionPill, ActionSheet, type SheetAction} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';
import {StatementSheet} from './StatementSheet';

interface MoreActionsProps {
  ledger: Ledger;
  showTab: (tab: EntryTab) => void;
}

export function MoreActions({ledger, showTab}: MoreActionsProps): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useToggle();
  const periodSheet = useToggle();

  function writeOff(): void {
    navigation.navigate('PaymentEdit', {customerId, kind: 'write_off'});
    showTab('payments');
  }

  function refund(): void {
    navigation.navigate('JobEdit', {customerId, kind: 'refund'});
    showTab('jobs');
  }

  const actions: (SheetAction | false)[] = [
    {
      icon: 'file-clock-outline',
      label: t('statement.forPeriod'),
      onPress: periodSheet.open,
    },
    ledger.balance > 0 && {
      icon: 'eraser',
      label: t('payments.addWriteOff'),
      description: t('payments.writeOffHint'),
      onPress: writeOff,
    },
    ledger.payments.length > 0 && {
      icon: 'cash-refund',
      label: t('jobs.addRefund'),
      description: t('jobs.refundHint'),
      onPress: refund,
    },
  ];

  return (
    <>
      <ActionPill
        grow
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={t('common.more')}
        onClose={menu.close}
        actions={actions.filter(action => action !== false)}
      />
      {periodSheet.isOpen && (
        <StatementSheet ledger={ledger} onClose={periodSheet.close} />
      )}
    </>
  );
}
