import {useMemo} from 'react';
import {useForm, type FieldValues} from 'react-hook-form';

import {
  howToPayLines,
  howToPayRows,
  type HowToPayRow,
} from '../../documents/howToPay/howToPayLines';
import {scanToPay, type ScanToPay} from '../../documents/howToPay/scanToPay';
import {printContext} from '../../documents/print/printable';
import {amountToPay} from '../../domain/howToPay/amountToPay';
import type {Ledger} from '../../domain/ledger/ledger';
import {useBook} from '../../hooks/useBook';
import type {SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';

type AmountValues = {amount: string};

interface HowToPay extends Pick<SavingForm<AmountValues>, 'form'> {
  /** Empty until the owner has given a way to pay. */
  rows: HowToPayRow[];
  code: ScanToPay | null;
  /** The amount and the details, for the clipboard. */
  text: string;
}

/** What the owner holds up for a customer. They can change the amount, and nothing is saved. */
export function useHowToPay(ledger: Ledger): HowToPay {
  const settings = useBook(book => book.settings);
  const today = useBook(book => book.today);
  const {t, format} = printContext({settings, today});
  const suggested = amountToPay(ledger, today);
  const form = useForm<AmountValues, unknown, FieldValues>({
    values: {amount: suggested > 0 ? format.amount(suggested) : ''},
  });
  const amount = useTypedAmount({form}, 'amount');
  const reference = ledger.customer.name;
  const code = useMemo(
    () => scanToPay({amount, reference}, printContext({settings, today})),
    [amount, reference, settings, today],
  );

  const lines = howToPayLines(settings);
  if (amount > 0)
    lines.unshift(`${t('howToPay.amount')}: ${format.money(amount)}`);
  return {form, code, rows: howToPayRows(settings), text: lines.join('\n')};
}
