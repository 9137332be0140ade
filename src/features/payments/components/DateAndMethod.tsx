import {PAYMENT_METHODS} from '@ustapad/core/domain/records/records';
import type {WhoPaidForm} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {DayField, FieldFrame, FieldPair, PickerBox} from '@components/form';
import {OptionSheet} from '@components/ui';

/** What all the ticked payments share, on one line so that the list has room. */
export function DateAndMethod({
  form: {control},
}: Pick<WhoPaidForm, 'form'>): ReactNode {
  const {t} = useTranslation();
  const sheet = useToggle();
  const {field: method} = useController({control, name: 'method'});
  const label = t('payments.field.method');

  return (
    <FieldPair>
      <DayField
        control={control}
        name="date"
        label={t('payments.field.date')}
      />
      <FieldFrame label={label}>
        <PickerBox
          label={label}
          icon="wallet-outline"
          value={t(`terms.method.${method.value}`)}
          placeholder={label}
          onPress={sheet.open}
        />
        <OptionSheet
          visible={sheet.isOpen}
          title={label}
          options={PAYMENT_METHODS.map(value => ({
            value,
            label: t(`terms.method.${value}`),
          }))}
          value={method.value}
          onChange={method.onChange}
          onClose={sheet.close}
        />
      </FieldFrame>
    </FieldPair>
  );
}
