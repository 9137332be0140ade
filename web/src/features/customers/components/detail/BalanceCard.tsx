import {entryTotals} from '@ustapad/core/domain/ledger/entryTotals';
import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import {surplusWriteOff} from '@ustapad/core/domain/ledger/refunds';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {balanceParts} from '@ustapad/core/i18n/balanceParts';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FIGURE_TONES} from '@components/ui/SummaryCard';
import {BalanceStatusPill} from '../BalanceStatus';

const MOST_CHARACTERS_AT_FULL_SIZE = 12;

export function BalanceCard({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const surplus = surplusWriteOff(ledger);
  const parts = balanceParts(entryTotals(ledger), t);
  const balance = format.money(Math.abs(ledger.balance));
  const size =
    balance.length > MOST_CHARACTERS_AT_FULL_SIZE
      ? 'text-title'
      : 'text-balance';

  return (
    <section
      aria-label={t('customers.balance')}
      className="flex flex-col rounded-sheet bg-summary p-2 text-summary-caption">
      <div className="grow p-3 pb-4">
        <div className="flex items-center justify-between">
          <h2 className="font-medium">{t('customers.balance')}</h2>
          <BalanceStatusPill standing={ledger} />
        </div>
        <p
          className={clsx(
            'font-bold tabular-nums tracking-tight',
            size,
            FIGURE_TONES[BALANCE_TONES[balanceStatusOf(ledger)]],
          )}>
          {balance}
        </p>
        <DueLine ledger={ledger} />
        {surplus > 0 && (
          <p className="text-summary-owed">
            {t('customers.surplusWriteOff', {amount: format.money(surplus)})}
          </p>
        )}
      </div>
      <dl className="flex flex-wrap gap-2">
        {parts.map(({name, label, amount}) => (
          <div
            key={name}
            className="min-w-fit grow basis-2/5 rounded-card bg-summary-tile p-3">
            <dt className="text-caption">{label}</dt>
            <dd className="text-body font-semibold tabular-nums text-summary-ink">
              {format.money(amount)}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

function DueLine({
  ledger: {overdue, overdueSince, dues},
}: {
  ledger: Ledger;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [next] = dues;
  if (overdueSince) {
    return (
      <p className="text-summary-overdue">
        {t('customers.overdueSince', {
          amount: format.money(overdue),
          day: format.day(overdueSince),
        })}
      </p>
    );
  }
  return (
    next?.dueDate && (
      <p>
        {t('customers.nextDue', {
          amount: format.money(next.amount),
          day: format.day(next.dueDate),
        })}
      </p>
    )
  );
}
