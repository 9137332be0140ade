import type {PaymentDetailValues} from '@ustapad/core/forms/howToPay/paymentDetailValues';
import {usePaymentDetailFields} from '@ustapad/core/forms/howToPay/usePaymentDetailFields';
import type {ReactNode} from 'react';
import type {Path} from 'react-hook-form';

import {TextArea, TextField, type BoundField} from '@components/form/TextField';

/** For any form that holds `paymentDetailValues` and checks them with `paymentDetailsSchema`. */
export function PaymentDetailFields<Values extends PaymentDetailValues>({
  form,
  country,
}: Pick<BoundField<Values>, 'form'> & {country: string}): ReactNode {
  return usePaymentDetailFields(country).map(({name, ...words}) => {
    const field = {...words, form, name: name as Path<Values>};
    return name === 'paymentNote' ? (
      <TextArea key={name} data-first {...field} />
    ) : (
      <TextField key={name} data-first spellCheck={false} {...field} />
    );
  });
}
