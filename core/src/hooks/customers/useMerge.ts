import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {mergeCustomers} from '../../data/actions/customers/mergeCustomers';
import {repeatedOpening} from '../../domain/ledger/openings';
import type {Id} from '../../domain/records/fields';
import {useLedger} from '../useBook';
import {useFormat} from '../useFormat';
import {useAccount} from '../useSession';

export interface Merge {
  explanation: string;
  /** The offer to drop the twin's opening balance. It starts ticked when the two are equal. */
  dropOffer: {
    label: string;
    hint: string;
    isTicked: boolean;
    toggle(): void;
  } | null;
  balanceAfter: string;
  /** Gives the undo. */
  run(): Promise<() => Promise<void>>;
}

/** Null when either customer is not in the book. */
export function useMerge(keptId: Id, twinId: Id): Merge | null {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const kept = useLedger(keptId);
  const twin = useLedger(twinId);
  const [choice, setChoice] = useState<boolean | null>(null);
  if (!kept || !twin) return null;

  const openings = repeatedOpening(kept, twin);
  const dropsOpening = choice ?? openings?.isSameAmount ?? false;
  let balance = kept.balance + twin.balance;
  if (openings && dropsOpening) {
    const {collection, record} = openings.repeat;
    balance -= collection === 'jobs' ? record.amount : -record.amount;
  }
  return {
    explanation: t('customers.merge.explanation', {
      kept: kept.customer.name,
      twin: twin.customer.name,
    }),
    dropOffer: openings && {
      label: t('customers.merge.dropOpening'),
      hint: t('customers.merge.dropOpeningHint', {
        kept: format.money(openings.original.record.amount),
        dropped: format.money(openings.repeat.record.amount),
      }),
      isTicked: dropsOpening,
      toggle: () => setChoice(!dropsOpening),
    },
    balanceAfter: t(
      balance < 0 ? 'customers.creditAfter' : 'customers.balanceAfter',
      {amount: format.money(Math.abs(balance))},
    ),
    run: () => mergeCustomers(db, keptId, twinId, {dropsOpening}),
  };
}
