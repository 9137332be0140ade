import {useResultText} from '@ustapad/core/hooks/useResultText';
import {FREQUENCIES} from '@ustapad/core/domain/records/records';
import {usePlanForm} from '@ustapad/core/forms/installments/usePlanForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {
  AmountField,
  ChipSelect,
  DayField,
  FieldPair,
  FormScreen,
} from '@components/form';
import {Banner} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {CountField} from '../components/CountField';
import {JobsField} from '../components/JobsField';
import {ScheduleCard} from '../components/ScheduleCard';

export function InstallmentPlanScreen({
  navigation,
  route,
}: AppScreenProps<'InstallmentPlan'>): ReactNode {
  const {customerId} = route.params;
  const {t} = useTranslation();
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const customer = useBook(book => book.records.customers.get(customerId));
  const plan = usePlanForm(route.params);
  const {control} = plan.form;

  return (
    <FormScreen
      title={t('installments.split')}
      subtitle={customer?.name}
      saving={plan}
      onSaved={() => {
        snackbar.show(
          resultText(t('installments.saved'), 'customers', customerId),
        );
        navigation.goBack();
      }}>
      <DeletedCustomerBanner customerId={customerId} />
      <AmountField
        control={control}
        name="total"
        label={t('installments.field.total')}
      />
      <JobsField jobs={plan.jobs} />
      {plan.warnings.map(warning => (
        <Banner key={warning} kind="warning" message={warning} />
      ))}
      <FieldPair>
        <CountField form={plan.form} />
        <DayField
          control={control}
          name="firstDue"
          label={t('installments.field.firstDue')}
        />
      </FieldPair>
      <ChipSelect
        control={control}
        name="frequency"
        label={t('installments.field.frequency')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`terms.frequency.${value}`),
        }))}
      />
      <ScheduleCard form={plan.form} preview={plan.preview} />
    </FormScreen>
  );
}
