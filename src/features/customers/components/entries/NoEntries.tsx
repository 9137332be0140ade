import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';

const NO_JOBS = {
  icon: 'wrench-outline',
  title: 'jobs.empty.title',
  message: 'jobs.empty.message',
  label: 'customers.firstJob',
  route: 'JobEdit',
} as const;

const NEXT_STEPS = {
  all: {...NO_JOBS, title: 'customers.history.empty'},
  jobs: NO_JOBS,
  payments: {
    icon: 'cash',
    title: 'payments.empty.title',
    message: 'payments.empty.message',
    label: 'customers.firstPayment',
    route: 'PaymentEdit',
  },
  installments: {
    icon: 'calendar-sync-outline',
    title: 'installments.empty.title',
    message: 'installments.empty.message',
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
  const {icon, title, message, label, route} = NEXT_STEPS[tab];
  return (
    <EmptyState
      icon={icon}
      title={t(title)}
      message={t(message)}
      secondaryAction={{
        label: t(label),
        onPress: () => navigation.navigate(route, {customerId}),
      }}
    />
  );
}
