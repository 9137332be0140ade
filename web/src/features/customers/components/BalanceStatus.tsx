import {labelsOf} from '@ustapad/core/domain/customers/customerList';
import {balanceStatusOf} from '@ustapad/core/domain/ledger/ledger';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {describeBalanceStatus} from '@ustapad/core/i18n/listedBalance';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '@components/table/cells';
import {ColorDot, Pill} from '@components/ui/Pill';
import type {CustomerRow} from '../customerRow';

/** A credit has no minus sign, so show it with a `BalanceStatusPill`. */
export function Balance({ledger}: {ledger: CustomerRow}): ReactNode {
  return (
    <Amount
      value={Math.abs(ledger.balance)}
      tone={BALANCE_TONES[balanceStatusOf(ledger)]}
    />
  );
}

export function BalanceStatusPill({ledger}: {ledger: CustomerRow}): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const status = balanceStatusOf(ledger);
  return (
    <Pill tone={BALANCE_TONES[status]}>
      {describeBalanceStatus(ledger, today, t)}
    </Pill>
  );
}

const LABEL =
  'flex min-w-0 items-center gap-1.5 rounded-md border bg-card px-1.5 py-px text-caption font-medium text-muted';

export function CustomerLabels({
  customer,
  most = Infinity,
}: {
  customer: Customer;
  most?: number;
}): ReactNode {
  const {group, tags} = labelsOf(
    customer,
    useBook(book => book),
  );
  const labels = group ? [group, ...tags] : tags;
  return (
    <>
      {labels.slice(0, most).map(label => (
        <span key={label.id} className={LABEL}>
          {label === group && <ColorDot color={group.color} />}
          <span className="truncate">{label.name}</span>
        </span>
      ))}
      {labels.length > most && (
        <span className="text-caption text-muted">+{labels.length - most}</span>
      )}
    </>
  );
}
