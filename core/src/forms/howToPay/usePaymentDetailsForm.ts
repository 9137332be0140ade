import {updateSettings} from '../../data/actions/settings/settings';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import {
  paymentDetailsSchema,
  paymentDetailValues,
  type PaymentDetailValues,
} from './paymentDetailValues';

export function usePaymentDetailsForm(): SavingForm<PaymentDetailValues> {
  const {db} = useAccount();
  const settings = useBook(book => book.settings);
  const defaultValues = paymentDetailValues(settings);
  const savingForm = useSavingForm({
    defaultValues,
    schema: input => paymentDetailsSchema(input, settings),
    save: details => updateSettings(db, details),
  });
  useStoredValues(savingForm, defaultValues);
  return savingForm;
}
