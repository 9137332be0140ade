import type {Id} from '@ustapad/core/domain/records/fields';
import {useKeptTicks} from '@ustapad/core/forms/ledger/useKeptTicks';
import {useWhoPaidForm} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {CircleCheck, SearchX} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBeforeUnload, useNavigate} from 'react-router';

import {showToast} from '@/store/toast.store';
import {SearchBox} from '@components/filters/SearchBox';
import {DayField} from '@components/form/DayField';
import {MethodField} from '@components/form/MethodField';
import {DataTable} from '@components/table/DataTable';
import {TableCard, Toolbar} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Notice} from '@components/ui/Notice';
import {Page} from '@components/ui/Page';
import {PaidAmountDialog} from '../components/PaidAmountDialog';
import {useDebtorColumns} from '../hooks/useDebtorColumns';

export function WhoPaidPage(): ReactNode {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const [search, setSearch] = useState('');
  const [editedId, setEditedId] = useState<Id>('');
  const edited = useLedger(editedId);
  const saving = useWhoPaidForm(search);
  const {form, rowOf, hasTicks} = saving;
  const columns = useDebtorColumns(rowOf, setEditedId);
  useKeptTicks(saving);
  useBeforeUnload(event => hasTicks && event.preventDefault());

  async function save(): Promise<void> {
    if (!(await saving.submit())) return;
    form.reset();
    await navigate('/payments');
    showToast({message: saving.savedText, undo: saving.undo});
  }

  const empty = search ? (
    <EmptyState icon={SearchX} title={t('payments.whoPaid.noMatch')}>
      <Button onClick={() => setSearch('')}>{t('common.clearSearch')}</Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={CircleCheck}
      title={t('payments.whoPaid.empty.title')}
      message={t('payments.whoPaid.empty.message')}
    />
  );
  return (
    <Page title={t('payments.whoPaid.title')}>
      <div className="card flex flex-wrap gap-x-6 gap-y-4 p-card">
        <DayField form={form} name="date" label={t('payments.field.date')} />
        <MethodField form={form} name="method" />
      </div>
      <TableCard>
        <Toolbar>
          <SearchBox
            label={t('customers.search')}
            value={search}
            onSearch={setSearch}
          />
        </Toolbar>
        <DataTable
          label={t('payments.whoPaid.title')}
          columns={columns}
          rows={saving.debtors}
          keyOf={({customer}) => customer.id}
          empty={empty}
        />
      </TableCard>
      {hasTicks && (
        <div className="card sticky bottom-4 flex flex-col items-end gap-2 p-3 shadow-lg">
          <Notice kind="error">{saving.failure?.message}</Notice>
          <Button
            variant="primary"
            isBusy={saving.isSaving}
            onClick={() => void save()}>
            {saving.saveLabel}
          </Button>
        </div>
      )}
      {edited && (
        <PaidAmountDialog
          ledger={edited}
          row={rowOf(edited)}
          onClose={() => setEditedId('')}
        />
      )}
    </Page>
  );
}
