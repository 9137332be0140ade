import {useMemo, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {deletePayments} from '../../data/actions/deletion/deletion';
import {addPayments} from '../../data/actions/ledger/addPayments';
import type {PaymentFields} from '../../data/actions/ledger/entries';
import {DEFAULT_QUERY} from '../../domain/customers/customerList';
import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Id, Money} from '../../domain/records/fields';
import {
  PAYMENT_METHODS,
  type Payment,
  type PaymentMethod,
} from '../../domain/records/records';
import {sumOf} from '../../domain/values/money';
import {useCustomerList} from '../../hooks/customers/useCustomerList';
import {useBook} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {linkFields} from './paymentLinks';
import {
  defaultLink,
  linkForAmount,
  suggestedAmount,
} from './paymentSuggestions';

type Tick = {customerId: Id; amount: Money; balanceWhenTicked: Money};

export type WhoPaidValues = {
  date: string;
  method: PaymentMethod;
  ticks: Tick[];
};

export interface DebtorRow {
  /** What the payment form would suggest, unless the user has changed it. */
  amount: Money;
  isTicked: boolean;
  toggle(): void;
  /** Ticks the row too. */
  setAmount(amount: Money): void;
}

export interface WhoPaidForm extends SavingForm<WhoPaidValues> {
  /** Those who owe and fit the search. A tick stays when the search hides its row. */
  debtors: Ledger[];
  rowOf(ledger: Ledger): DebtorRow;
  hasTicks: boolean;
  /** These two count the ticks and add them up. */
  saveLabel: string;
  savedText: string;
  /** Deletes the payments that Save added. */
  undo(): Promise<void>;
}

/** It is for the same debt that the payment form would choose. */
function paymentFrom(
  ledger: Ledger,
  paid: Pick<Payment, 'amount' | 'date' | 'method'>,
  book: Book,
): PaymentFields {
  const linkId =
    linkForAmount(ledger, paid) ?? defaultLink(ledger, 'payment', book.today);
  return {
    ...paid,
    ...linkFields(book, linkId),
    customerId: ledger.customer.id,
    kind: 'payment',
    note: null,
  };
}

/** Many customers' payments, ticked off against a bank statement and saved together. */
export function useWhoPaidForm(search: string): WhoPaidForm {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const book = useBook(state => state);
  const addedIds = useRef<Id[]>([]);

  const savingForm: SavingForm<WhoPaidValues> = useSavingForm<
    WhoPaidValues,
    WhoPaidValues
  >({
    defaultValues: {date: book.today, method: 'bank_transfer', ticks: []},
    schema: input =>
      v.object({
        date: input.pastDay(book.today),
        method: v.picklist(PAYMENT_METHODS),
        ticks: v.custom<Tick[]>(Array.isArray),
      }),
    save: async ({date, method}) => {
      addedIds.current = await addPayments(
        db,
        ticked.map(({ledger, amount}) =>
          paymentFrom(ledger, {amount, date, method}, book),
        ),
      );
    },
  });
  const {field: ticks} = useController({
    control: savingForm.form.control,
    name: 'ticks',
  });
  // A tick lapses when the balance falls, since another device has probably entered the same payment.
  const ticked = ticks.value.flatMap(
    ({customerId, amount, balanceWhenTicked}) => {
      const ledger = book.ledgers.get(customerId);
      return ledger && ledger.balance >= balanceWhenTicked
        ? [{ledger, amount}]
        : [];
    },
  );

  function rowOf(ledger: Ledger): DebtorRow {
    const customerId = ledger.customer.id;
    const tick = ticked.find(other => other.ledger.customer.id === customerId);
    const others = ticks.value.filter(other => other.customerId !== customerId);
    const amount =
      tick?.amount ??
      suggestedAmount(ledger, defaultLink(ledger, 'payment', book.today));
    const setAmount = (paid: Money): void =>
      ticks.onChange([
        ...others,
        {customerId, amount: paid, balanceWhenTicked: ledger.balance},
      ]);
    return {
      amount,
      isTicked: tick !== undefined,
      toggle: () => (tick ? ticks.onChange(others) : setAmount(amount)),
      setAmount,
    };
  }

  const summary = {count: ticked.length, total: format.money(sumOf(ticked))};
  return {
    ...savingForm,
    debtors: useDebtors(book, search),
    rowOf,
    hasTicks: ticked.length > 0,
    saveLabel:
      ticked.length > 0
        ? t('payments.whoPaid.save', summary)
        : t('common.save'),
    savedText: t('payments.whoPaid.saved', summary),
    undo: () => deletePayments(db, addedIds.current),
  };
}

function useDebtors({ledgers}: Book, search: string): Ledger[] {
  const customers = useCustomerList({...DEFAULT_QUERY, owes: true, search});
  return useMemo(
    () => customers.flatMap(({id}) => ledgers.get(id) ?? []),
    [customers, ledgers],
  );
}
