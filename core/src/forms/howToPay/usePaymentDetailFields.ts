import {useTranslation} from 'react-i18next';

import {detailsAskedIn} from '../../domain/howToPay/detailsAskedIn';
import type {PaymentDetail} from '../../domain/howToPay/paymentDetails';
import {useBook} from '../../hooks/useBook';

interface DetailField {
  name: PaymentDetail;
  label: string;
  hint?: string;
}

const WITH_A_HINT = ['accountHolder', 'upiId', 'paymentNote'] as const;

export function usePaymentDetailFields(country: string): DetailField[] {
  const {t} = useTranslation();
  const settings = useBook(book => book.settings);
  return detailsAskedIn(country, settings).map(name => {
    const hinted = WITH_A_HINT.find(detail => detail === name);
    return {
      name,
      label: t(`howToPay.details.${name}`),
      hint: hinted && t(`howToPay.hints.${hinted}`),
    };
  });
}
