import type {Id} from '@ustapad/core/domain/records/fields';
import {useWhoPaidForm} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {SearchBar} from '@components/filters';
import {DiscardGuard, SaveButton} from '@components/form';
import {ClearSnackbar, EmptyState, List, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {DateAndMethod} from '../components/DateAndMethod';
import {DebtorCard} from '../components/DebtorCard';
import {PaidAmountSheet} from '../components/PaidAmountSheet';

export function WhoPaidScreen({
  navigation,
}: AppScreenProps<'WhoPaid'>): ReactNode {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const {run} = useAction();
  const [search, setSearch] = useState('');
  const [editedId, setEditedId] = useState<Id>('');
  const edited = useLedger(editedId);
  const isAnythingOwed = useBook(book => book.totals.owed > 0);
  const saving = useWhoPaidForm(search);
  const {form, rowOf} = saving;
  const {submitCount} = useFormState({control: form.control});

  async function save(): Promise<void> {
    if (!(await saving.submit())) return;
    form.reset();
    if (navigation.isFocused()) navigation.goBack();
    snackbar.show(saving.savedText, {
      label: t('common.undo'),
      onPress: () => run(saving.undo, {done: t('common.undone')}),
    });
  }

  return (
    <Screen
      title={t('payments.whoPaid.title')}
      subtitle={isAnythingOwed ? t('payments.whoPaid.hint') : undefined}
      scroll={false}
      footer={
        saving.hasTicks && (
          <SaveButton saving={saving} label={saving.saveLabel} onPress={save} />
        )
      }>
      <ClearSnackbar />
      {isAnythingOwed ? (
        <List
          data={saving.debtors}
          keyExtractor={ledger => ledger.customer.id}
          renderItem={({item}) => (
            <DebtorCard
              ledger={item}
              row={rowOf(item)}
              onEdit={() => setEditedId(item.customer.id)}
            />
          )}
          // A refused date is explained at the top.
          resetKey={submitCount}
          header={
            <>
              <DateAndMethod form={form} />
              <SearchBar
                placeholder={t('common.search')}
                value={search}
                onChange={setSearch}
              />
            </>
          }
          empty={
            <EmptyState
              icon="account-search-outline"
              title={t('payments.whoPaid.noMatch')}
              secondaryAction={{
                label: t('common.clearSearch'),
                onPress: () => setSearch(''),
              }}
            />
          }
        />
      ) : (
        <EmptyState
          icon="check-circle-outline"
          tone="paid"
          title={t('payments.whoPaid.empty.title')}
          message={t('payments.whoPaid.empty.message')}
        />
      )}
      {edited && (
        <PaidAmountSheet
          ledger={edited}
          row={rowOf(edited)}
          onClose={() => setEditedId('')}
        />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
}
