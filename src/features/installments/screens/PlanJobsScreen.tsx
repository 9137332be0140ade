import {useResultText} from '@ustapad/core/hooks/useResultText';
import {usePlanJobsForm} from '@ustapad/core/forms/installments/usePlanJobsForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {FormScreen} from '@components/form';
import {Banner} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {JobsField} from '../components/JobsField';

export function PlanJobsScreen({
  navigation,
  route: {params},
}: AppScreenProps<'PlanJobs'>): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const customer = useBook(book =>
    book.records.customers.get(params.customerId),
  );
  const saving = usePlanJobsForm(params);

  return (
    <FormScreen
      title={t('installments.changeJobs')}
      subtitle={customer?.name}
      saving={saving}
      onSaved={() => {
        snackbar.show(
          resultText(
            t('installments.saved'),
            'installmentPlans',
            params.planId,
          ),
        );
        navigation.goBack();
      }}>
      <DeletedCustomerBanner customerId={params.customerId} />
      <Banner message={saving.hint} />
      <JobsField jobs={saving.jobs} />
    </FormScreen>
  );
}
