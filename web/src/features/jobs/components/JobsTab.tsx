import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {Plus, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {addEntryFor} from '@/store/dialog.store';
import {useEntryRows} from '@components/table/entryParts';
import {RecordTable} from '@components/table/RecordTable';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {useJobTable} from '../hooks/useJobTable';

export function JobsTab({
  ledger: {customer, jobs},
}: {
  ledger: Ledger;
}): ReactNode {
  const {t} = useTranslation();
  const {tableProps} = useJobTable(useEntryRows(customer, jobs), 'oneCustomer');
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
    <RecordTable
      {...tableProps}
      search={{label: t('web.jobs.searchOwn')}}
      empty={empty}
    />
  );
}
