import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, StatusPill} from '@components/ui';

// A debt that is not late stays black, so that the red ones stand out in a list.
const TONES = {
  overdue: {amount: 'overdue', pill: 'overdue'},
  owes: {amount: 'ink', pill: 'owed'},
  settled: {amount: 'muted', pill: 'muted'},
  credit: {amount: 'paid', pill: 'paid'},
} as const;

/** The right-hand side of a customer's row. */
export function CustomerBalance({
  ledger,
}: {
  ledger: Pick<Ledger, 'balance' | 'overdue'>;
}): ReactNode {
  const {t} = useTranslation();
  const status = balanceStatusOf(ledger);
  return (
    <View className="items-end gap-0.5">
      <Amount value={Math.abs(ledger.balance)} tone={TONES[status].amount} />
      <StatusPill
        label={t(`terms.balanceStatus.${status}`)}
        tone={TONES[status].pill}
      />
    </View>
  );
}
