import type {PaymentDetail} from '@ustapad/core/domain/howToPay/paymentDetails';
import type {PaymentDetailValues} from '@ustapad/core/forms/howToPay/paymentDetailValues';
import {usePaymentDetailFields} from '@ustapad/core/forms/howToPay/usePaymentDetailFields';
import type {ReactNode} from 'react';
import type {Path} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import {TextField} from '@components/form';
import type {FieldProps} from '@components/form/fieldProps';

type Keyboard = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'multiline'
>;

const KEYBOARDS: Record<PaymentDetail, Keyboard> = {
  iban: {autoCapitalize: 'characters', autoCorrect: false},
  sortCode: {inputMode: 'numeric'},
  accountNumber: {inputMode: 'numeric'},
  upiId: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  accountHolder: {autoCapitalize: 'words'},
  paymentNote: {multiline: true},
};

/** For any form that holds `paymentDetailValues` and checks them with `paymentDetailsSchema`. */
export function PaymentDetailFields<Values extends PaymentDetailValues>({
  control,
  country,
}: Pick<FieldProps<Values>, 'control'> & {country: string}): ReactNode {
  return usePaymentDetailFields(country).map(({name, ...words}) => (
    <TextField
      key={name}
      control={control}
      name={name as Path<Values>}
      {...words}
      {...KEYBOARDS[name]}
    />
  ));
}
