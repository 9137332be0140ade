import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {Plus, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {addEntryFor} from '@/store/dialog.store';
import {CustomerEntryTable} from '@components/table/EntryTable';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {useJobColumns} from '../hooks/useJobColumns';

export function JobsTab({
  ledger: {customer, jobs},
}: {
  ledger: Ledger;
}): ReactNode {
  const {t} = useTranslation();
  const columns = useJobColumns();
  const empty = (
    <EmptyState
      icon={Wrench}
      title={t('jobs.empty.title')}
      message={t('jobs.empty.message')}>
      <Button icon={Plus} onClick={() => addEntryFor('job', customer.id)}>
        {t('jobs.add')}
      </Button>
    </EmptyState>
  );
  return (
    <CustomerEntryTable
      label={t('customers.tabs.jobs')}
      customer={customer}
      entries={jobs}
      columns={columns}
      empty={empty}
    />
  );
}
