import {useResultText} from '@ustapad/core/hooks/useResultText';
import {
  REGULAR_JOB_STATUSES,
  REPEAT_UNITS,
} from '@ustapad/core/domain/records/records';
import {useQuickDays} from '@ustapad/core/forms/visits/useQuickDays';
import {useRegularJobForm} from '@ustapad/core/forms/visits/useRegularJobForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {
  AmountField,
  ChipSelect,
  DayField,
  DeleteButton,
  FieldPair,
  FormScreen,
  TextField,
  TimeField,
} from '@components/form';
import type {AppScreenProps} from '@navigation/routes';

export function RegularJobScreen({
  navigation,
  route: {params},
}: AppScreenProps<'RegularJob'>): ReactNode {
  const {customerId, regularJobId} = params;
  const {t} = useTranslation();
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const quickDays = useQuickDays();
  const ledger = useLedger(customerId);
  const saving = useRegularJobForm(params);
  const {control} = saving.form;

  return (
    <FormScreen
      title={t(`visits.regular.${regularJobId ? 'editTitle' : 'newTitle'}`)}
      subtitle={ledger?.customer.name}
      actions={
        regularJobId && (
          <DeleteButton
            form={saving.form}
            collection="regularJobs"
            id={regularJobId}
            done={resultText(
              t('visits.regular.ended'),
              'regularJobs',
              regularJobId,
            )}
          />
        )
      }
      saving={saving}
      onSaved={() => {
        snackbar.show(
          resultText(t('visits.regular.saved'), 'customers', customerId),
        );
        navigation.goBack();
      }}>
      <DeletedCustomerBanner customerId={customerId} />
      {regularJobId && (
        <ChipSelect
          control={control}
          name="status"
          label={t('visits.regular.status')}
          options={REGULAR_JOB_STATUSES.map(value => ({
            value,
            label: t(`visits.regular.statuses.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('jobs.field.description')}
        autoFocus={!regularJobId}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => saving.form.setFocus('price')}
      />
      <AmountField
        large={false}
        control={control}
        name="price"
        label={t('visits.regular.price')}
        hint={t('visits.regular.about')}
      />
      <FieldPair>
        <TextField
          control={control}
          name="every"
          inputMode="numeric"
          selectTextOnFocus
          label={t('visits.regular.every')}
        />
        <ChipSelect
          control={control}
          name="unit"
          label={t('visits.regular.unit')}
          options={REPEAT_UNITS.map(value => ({
            value,
            label: t(`visits.unit.${value}`),
          }))}
        />
      </FieldPair>
      <DayField
        control={control}
        name="nextDay"
        label={t('visits.regular.nextDay')}
        quickChoices={quickDays}
      />
      <TimeField
        optional
        control={control}
        name="time"
        label={t('visits.regular.time')}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('visits.regular.note')}
        placeholder={t('visits.regular.noteExample')}
      />
    </FormScreen>
  );
}
