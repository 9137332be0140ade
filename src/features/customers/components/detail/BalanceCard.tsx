import {entryTotals} from '@ustapad/core/domain/ledger/entryTotals';
import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import {surplusWriteOff} from '@ustapad/core/domain/ledger/refunds';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useNextVisitText} from '@ustapad/core/hooks/visits/useNextVisitText';
import {balanceParts} from '@ustapad/core/i18n/balanceParts';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, FittedFigure, Text} from '@components/ui';

const FIGURE_TONES = {
  overdue: 'overdueOnDark',
  owes: 'owedOnDark',
  settled: 'white',
  credit: 'paidOnDark',
} as const;

export function BalanceCard({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const surplus = surplusWriteOff(ledger);
  const appointment = useNextVisitText(ledger);

  return (
    <View className="gap-0.5 rounded-card bg-summary px-card py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Balance ledger={ledger} />
        <BalanceParts ledger={ledger} />
      </View>
      <DueLine ledger={ledger} />
      {surplus > 0 && (
        <Text variant="caption" tone="owedOnDark">
          {t('customers.surplusWriteOff', {amount: format.money(surplus)})}
        </Text>
      )}
      {appointment && (
        <Text variant="caption" tone="white">
          {t('customers.nextAppointment', {when: appointment})}
        </Text>
      )}
      {ledger.lastRemindedAt && (
        <Text variant="caption" tone="mutedOnDark">
          {t('messages.lastReminded', {
            date: format.day(dayOf(ledger.lastRemindedAt)),
          })}
        </Text>
      )}
    </View>
  );
}

function Balance({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const status = balanceStatusOf(ledger);
  const label = t(
    status === 'credit' ? 'terms.balanceStatus.credit' : 'customers.balance',
  );
  const figure = useFormat().money(Math.abs(ledger.balance));

  return (
    <View
      accessible
      aria-label={`${label}: ${figure}`}
      className="grow basis-[45%]">
      <Text variant="caption" tone="mutedOnDark">
        {label}
      </Text>
      <FittedFigure variant="title" tone={FIGURE_TONES[status]}>
        {figure}
      </FittedFigure>
    </View>
  );
}

function BalanceParts({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useMemo(() => entryTotals(ledger), [ledger]);

  return (
    <View>
      {balanceParts(totals, t).map(({name, label, amount}) => (
        <View
          key={name}
          accessible
          aria-label={`${label}: ${format.money(amount)}`}
          className="flex-row justify-between gap-2">
          <Text
            variant="caption"
            tone="mutedOnDark"
            maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Amount
            value={amount}
            variant="caption"
            tone={name === 'paid' && amount > 0 ? 'paidOnDark' : 'white'}
          />
        </View>
      ))}
    </View>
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
    <Text variant="caption" tone={isOverdue ? 'overdueOnDark' : 'mutedOnDark'}>
      {isOverdue
        ? t('customers.overdueSince', {
            amount: format.money(ledger.overdue),
            day,
          })
        : t('customers.nextDue', {amount: format.money(earliest.amount), day})}
    </Text>
  );
}
