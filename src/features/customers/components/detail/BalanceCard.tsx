import {entryTotals} from '@ustapad/core/domain/ledger/entryTotals';
import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import {surplusWriteOff} from '@ustapad/core/domain/ledger/refunds';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {balanceParts} from '@ustapad/core/i18n/balanceParts';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard, Text} from '@components/ui';

export function BalanceCard({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const surplus = surplusWriteOff(ledger);
  const status = balanceStatusOf(ledger);
  const totals = useMemo(() => entryTotals(ledger), [ledger]);

  return (
    <SummaryCard
      headline={{
        label: t(
          status === 'credit'
            ? 'terms.balanceStatus.credit'
            : 'customers.balance',
        ),
        value: format.money(Math.abs(ledger.balance)),
        tone: status === 'settled' ? 'plain' : BALANCE_TONES[status],
      }}
      tiles={balanceParts(totals, t).map(({name, label, amount}) => ({
        label,
        value: format.money(amount),
        tone: name === 'paid' && amount > 0 ? 'paid' : 'plain',
      }))}>
      <DueLine ledger={ledger} />
      {surplus > 0 && (
        <Text variant="secondary" tone="owedOnDark" className="-mt-2 mb-0.5">
          {t('customers.surplusWriteOff', {amount: format.money(surplus)})}
        </Text>
      )}
    </SummaryCard>
  );
}

function DueLine({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [earliest] = ledger.dues;
  if (!earliest?.dueDate) return null;

  const isOverdue = ledger.overdue > 0;
  const day = format.day(earliest.dueDate);
  return (
    <Text
      variant="secondary"
      tone={isOverdue ? 'overdueOnDark' : 'mutedOnDark'}
      className="-mt-2 mb-0.5">
      {isOverdue
        ? t('customers.overdueSince', {
            amount: format.money(ledger.overdue),
            day,
          })
        : t('customers.nextDue', {amount: format.money(earliest.amount), day})}
    </Text>
  );
}
