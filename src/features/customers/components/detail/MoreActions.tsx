import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {refundable} from '@ustapad/core/domain/ledger/refunds';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ActionSheet, type SheetAction} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {LabelledIcon} from './LabelledIcon';
import {StatementLinkSheet} from './StatementLinkSheet';
import {StatementSheet} from './StatementSheet';

interface MoreActionsProps {
  ledger: Ledger;
  onEmailStatement: () => void;
  onWriteOff: () => void;
  onRefund: () => void;
}

export function MoreActions({
  ledger,
  onEmailStatement,
  onWriteOff,
  onRefund,
}: MoreActionsProps): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useToggle();
  const periodSheet = useToggle();
  const linkSheet = useToggle();

  const actions: (SheetAction | false)[] = [
    {
      icon: 'bank-outline',
      label: t('howToPay.show'),
      onPress: () => navigation.navigate('HowToPay', {customerId}),
    },
    {
      icon: 'repeat',
      label: t('visits.regular.newTitle'),
      onPress: () => navigation.navigate('RegularJob', {customerId}),
    },
    {
      icon: 'link-variant',
      label: t('statementLink.title'),
      onPress: linkSheet.open,
    },
    {
      icon: 'file-clock-outline',
      label: t('statement.forPeriod'),
      onPress: periodSheet.open,
    },
    Boolean(ledger.customer.email) && {
      icon: 'email-outline',
      label: t('messages.statement.email'),
      onPress: onEmailStatement,
    },
    ledger.balance > 0 && {
      icon: 'eraser',
      label: t('payments.addWriteOff'),
      description: t('payments.writeOffHint'),
      onPress: onWriteOff,
    },
    refundable(ledger) > 0 && {
      icon: 'cash-refund',
      label: t('jobs.addRefund'),
      description: t('jobs.refundHint'),
      onPress: onRefund,
    },
  ];

  return (
    <>
      <LabelledIcon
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
      {linkSheet.isOpen && (
        <StatementLinkSheet customerId={customerId} onClose={linkSheet.close} />
      )}
      {periodSheet.isOpen && (
        <StatementSheet ledger={ledger} onClose={periodSheet.close} />
      )}
    </>
  );
}
