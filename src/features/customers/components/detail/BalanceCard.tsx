import {entryTotals} from '@ustapad/core/domain/history';
import {standingOf, type Ledger} from '@ustapad/core/domain/ledger';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {usePaidLabel} from '@ustapad/core/hooks/usePaidLabel';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard, Text} from '@components/ui';

const TONES = {
  overdue: 'overdue',
  owes: 'owed',
  settled: 'plain',
  credit: 'paid',
} as const;

export function BalanceCard({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const paidLabel = usePaidLabel(ledger);
  const format = useFormat();
  const standing = standingOf(ledger);
  const {billed, paid} = useMemo(() => entryTotals(ledger), [ledger]);

  return (
    <SummaryCard
      headline={{
        label: t(
          standing === 'credit' ? 'terms.standing.credit' : 'customers.balance',
        ),
        value: format.money(Math.abs(ledger.balance)),
        tone: TONES[standing],
      }}
      tiles={[
        {label: t('customers.billed'), value: format.money(billed)},
        {
          label: paidLabel,
          value: format.money(paid),
          tone: paid > 0 ? 'paid' : 'plain',
        },
      ]}>
      <DueLine ledger={ledger} />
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
