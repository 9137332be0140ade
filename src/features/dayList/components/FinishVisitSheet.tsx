import type {Day} from '@ustapad/core/domain/records/fields';
import type {Stop} from '@ustapad/core/domain/visits/dayList';
import {useFinishVisitForm} from '@ustapad/core/forms/visits/useFinishVisitForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountField, ChipSelect, SaveButton} from '@components/form';
import {BottomSheet} from '@components/ui';

interface FinishVisitSheetProps {
  stop: Stop;
  day: Day;
  onClose: () => void;
}

export function FinishVisitSheet({
  stop,
  day,
  onClose,
}: FinishVisitSheetProps): ReactNode {
  const {t} = useTranslation();
  const saving = useFinishVisitForm({visit: stop.visit, listedOn: day});
  const {control} = saving.form;

  async function finish(): Promise<void> {
    if (await saving.submit()) onClose();
  }

  return (
    <BottomSheet
      visible
      title={stop.ledger.customer.name}
      onClose={onClose}
      footer={
        <SaveButton
          saving={saving}
          label={t('dayList.once.submit')}
          onPress={finish}
        />
      }>
      <AmountField
        control={control}
        name="price"
        label={t('dayList.once.price')}
        hint={saving.priceHint}
      />
      <ChipSelect
        control={control}
        name="payment"
        label={t('dayList.once.payment')}
        options={saving.paymentOptions}
      />
    </BottomSheet>
  );
}
