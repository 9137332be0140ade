import {useCallback} from 'react';

import {withReceiptNo} from '../../data/actions/ledger/receipts';
import {AppError} from '../../data/AppError';
import type {Printable} from '../../documents/print/printable';
import {buildReceipt, type Receipt} from '../../documents/receipt/receipt';
import {buildStatement} from '../../documents/statement/statement';
import {hasReceipt} from '../../domain/ledger/receipts';
import type {Id} from '../../domain/records/fields';
import {isLive} from '../../domain/records/records';
import type {Period} from '../../domain/values/periods';
import {useAccount} from '../useSession';
import {useLogo} from './usePhoto';

/** Makes a statement from the book as it is when called. No period means the whole history. */
export function useStatement(): (
  customerId: Id,
  period?: Period | null,
) => Printable {
  const {state} = useAccount().db;
  const logo = useLogo();
  return useCallback(
    (customerId, period = null) => {
      const book = state.getState();
      const ledger = book.ledgers.get(customerId);
      if (!ledger) throw new AppError('not_found');
      return buildStatement(ledger, period, {...book, logo});
    },
    [logo, state],
  );
}

/** Makes a payment's receipt, which is numbered if the server can be reached. */
export function useReceipt(): (paymentId: Id) => Promise<Receipt> {
  const account = useAccount();
  return useCallback(
    async paymentId => {
      const book = account.db.state.getState();
      const payment = book.records.payments.get(paymentId);
      const ledger = payment && book.ledgers.get(payment.customerId);
      if (!ledger || !isLive(payment) || !hasReceipt(payment))
        throw new AppError('not_found');
      const numbered = await withReceiptNo(account, payment);
      const logo = await account.photos.logo();
      return buildReceipt(ledger, numbered, {...book, logo});
    },
    [account],
  );
}
