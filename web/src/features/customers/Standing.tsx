import {labelsOf} from '@ustapad/core/domain/customerList';
import {daysBetween} from '@ustapad/core/domain/days';
import {standingOf, type Ledger} from '@ustapad/core/domain/ledger';
import type {Customer} from '@ustapad/core/domain/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/table/cells';
import {ColorDot, Pill} from '../../components/ui/Pill';

export const STANDING_TONES = {
  overdue: 'overdue',
  owes: 'owed',
  settled: 'muted',
  credit: 'paid',
} as const;

/** A credit has no minus sign, so show it with a `StandingPill`. */
export function Balance({ledger}: {ledger: Ledger}): ReactNode {
  return (
    <Amount
      value={Math.abs(ledger.balance)}
      tone={STANDING_TONES[standingOf(ledger)]}
    />
  );
}

export function StandingPill({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const standing = standingOf(ledger);
  return (
    <Pill tone={STANDING_TONES[standing]}>
      {ledger.overdueSince
        ? t('customers.daysLate', {
            count: daysBetween(ledger.overdueSince, today),
          })
        : t(`terms.standing.${standing}`)}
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
