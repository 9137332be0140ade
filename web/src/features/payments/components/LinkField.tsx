import type {PaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useMemo, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SelectField} from '@components/form/SelectField';

export function LinkField({
  saving: {form, links, chooseLink},
}: {
  saving: PaymentForm;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const linkId = useWatch({control: form.control, name: 'linkId'});
  // There can be thousands, and the dialog redraws on each keystroke.
  const options = useMemo(
    () =>
      links.map(({id, label, day, owed}) => (
        <option key={id} value={id}>
          {[label, format.day(day), format.money(owed)].join(' · ')}
        </option>
      )),
    [format, links],
  );

  if (links.length === 0) return null;
  return (
    <SelectField
      label={t('payments.field.link')}
      value={linkId}
      onChange={chooseLink}>
      <option value="">{t('payments.onAccount')}</option>
      {options}
    </SelectField>
  );
}
