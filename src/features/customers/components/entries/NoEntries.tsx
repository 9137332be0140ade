import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';

const NEXT_STEPS = {
  jobs: {icon: 'wrench-outline', label: 'customers.firstJob', route: 'JobEdit'},
  payments: {
    icon: 'cash',
    label: 'customers.firstPayment',
    route: 'PaymentEdit',
  },
  installments: {
    icon: 'calendar-sync-outline',
    label: 'installments.newPlan',
    route: 'InstallmentPlan',
  },
} as const;

interface NoEntriesProps {
  customerId: Id;
  tab: EntryTab;
}

export function NoEntries({customerId, tab}: NoEntriesProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {icon, label, route} = NEXT_STEPS[tab];
  return (
    <EmptyState
      icon={icon}
      title={t(`${tab}.empty.title`)}
      message={t(`${tab}.empty.message`)}
      secondaryAction={{
        label: t(label),
        onPress: () => navigation.navigate(route, {customerId}),
      }}
    />
  );
}
