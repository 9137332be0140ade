import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {finishVisit} from '../../data/actions/visits/closeVisit';
import {PAYMENT_METHODS} from '../../domain/records/records';
import type {ListedVisit} from '../../domain/visits/dayList';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

const PAYMENTS = ['unpaid', ...PAYMENT_METHODS] as const;

type FinishValues = {price: string; payment: (typeof PAYMENTS)[number]};

interface FinishVisitForm extends SavingForm<FinishValues> {
  priceHint: string;
  paymentOptions: {value: FinishValues['payment']; label: string}[];
}

/** Marks a regular job's visit done, at a price or by a method that holds for this once. */
export function useFinishVisitForm({
  visit,
  listedOn,
}: ListedVisit): FinishVisitForm {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const usualPrice = visit.price ?? 0;
  const defaultValues: FinishValues = {
    price: format.amount(usualPrice),
    payment: 'unpaid',
  };
  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({price: input.amountOrZero(), payment: v.picklist(PAYMENTS)}),
    save: ({price, payment}) =>
      finishVisit(db, visit, listedOn, {
        price: price === usualPrice ? undefined : price,
        method: payment === 'unpaid' ? undefined : payment,
      }),
  });
  return {
    ...savingForm,
    priceHint: t('dayList.once.hint', {price: format.money(usualPrice)}),
    paymentOptions: PAYMENTS.map(value => ({
      value,
      label:
        value === 'unpaid'
          ? t('dayList.once.unpaid')
          : t(`terms.method.${value}`),
    })),
  };
}
