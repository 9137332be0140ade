import type {Day} from '@ustapad/core/domain/records/fields';
import type {Stop} from '@ustapad/core/domain/visits/dayList';
import {useFinishVisitForm} from '@ustapad/core/forms/visits/useFinishVisitForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {AmountField} from '@components/form/AmountField';
import {ChoiceField} from '@components/form/ChoiceField';

interface FinishVisitDialogProps {
  stop: Stop;
  day: Day;
  onClose(): void;
}

export function FinishVisitDialog({
  stop,
  day,
  onClose,
}: FinishVisitDialogProps): ReactNode {
  const {t} = useTranslation();
  const saving = useFinishVisitForm({visit: stop.visit, listedOn: day});
  return (
    <CustomerFormDialog
      customerId={stop.ledger.customer.id}
      title={t('dayList.once.title')}
      saving={saving}
      submitLabel={t('dayList.once.submit')}
      onClose={onClose}>
      <AmountField
        form={saving.form}
        name="price"
        label={t('dayList.once.price')}
        hint={saving.priceHint}
      />
      <ChoiceField
        form={saving.form}
        name="payment"
        label={t('dayList.once.payment')}
        choices={saving.paymentOptions}
      />
    </CustomerFormDialog>
  );
}
