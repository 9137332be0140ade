import {balanceStatusOf} from '@ustapad/core/domain/ledger/ledger';
import type {Standing} from '@ustapad/core/domain/ledger/standing';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {describeBalanceStatus} from '@ustapad/core/i18n/listedBalance';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '@components/table/cells';
import {ColorDot, Pill} from '@components/ui/Pill';
import {useLabelsOf} from '../hooks/useLabelsOf';

/** A credit has no minus sign, so show it with a `BalanceStatusPill`. */
export function Balance({standing}: {standing: Standing}): ReactNode {
  return (
    <Amount
      value={Math.abs(standing.balance)}
      tone={BALANCE_TONES[balanceStatusOf(standing)]}
    />
  );
}

export function BalanceStatusPill({standing}: {standing: Standing}): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const status = balanceStatusOf(standing);
  return (
    <Pill tone={BALANCE_TONES[status]}>
      {describeBalanceStatus(standing, today, t)}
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
  const labelsOf = useLabelsOf();
  const {group, tags} = labelsOf(customer);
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
