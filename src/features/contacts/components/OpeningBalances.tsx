import {slicesOf} from '@ustapad/core/data/scheduling';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useOpeningBalancesForm} from '@ustapad/core/forms/customers/useOpeningBalancesForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {AmountField, FormScreen} from '@components/form';
import {Button, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Each page is saved before the next, so a long notebook is never held unsaved. */
const NAMES_PER_PAGE = 25;

export function OpeningBalances({customerIds}: {customerIds: Id[]}): ReactNode {
  const {t} = useTranslation();
  const [page, setPage] = useState(1);
  const pages = slicesOf(customerIds, NAMES_PER_PAGE);
  return (
    <Page
      key={page}
      customerIds={pages[page - 1] ?? []}
      subtitle={
        pages.length > 1
          ? t('contacts.balances.page', {page, pages: pages.length})
          : undefined
      }
      onNext={page < pages.length ? () => setPage(page + 1) : undefined}
    />
  );
}

interface PageProps {
  customerIds: readonly Id[];
  subtitle?: string;
  onNext?: () => void;
}

function Page({customerIds, subtitle, onNext}: PageProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const customers = useBook(book => book.records.customers);
  const saving = useOpeningBalancesForm(customerIds);
  const {form} = saving;

  function finish(): void {
    navigation.goBack();
    if (form.getValues('rows').some(({amount}) => amount !== ''))
      snackbar.show(t('contacts.balances.saved'));
  }

  return (
    <FormScreen
      title={t('contacts.balances.title')}
      subtitle={subtitle}
      actions={
        <Button
          variant="text"
          label={t('contacts.balances.skip')}
          onPress={navigation.goBack}
        />
      }
      keepsSnackbar
      saving={saving}
      saveLabel={onNext && t('contacts.balances.next')}
      onSaved={onNext ?? finish}>
      <Text variant="secondary">{t('contacts.balances.hint')}</Text>
      {customerIds.map((id, index) => (
        <AmountField
          key={id}
          inline
          large={false}
          control={form.control}
          name={`rows.${index}.amount`}
          label={customers.get(id)?.name ?? ''}
          returnKeyType="next"
          submitBehavior={
            id === customerIds.at(-1) ? 'blurAndSubmit' : 'submit'
          }
          onSubmitEditing={() => form.setFocus(`rows.${index + 1}.amount`)}
        />
      ))}
    </FormScreen>
  );
}
