import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, StatusPill} from '@components/ui';

/** The right-hand side of a customer's row. */
export function CustomerBalance({
  ledger,
}: {
  ledger: Pick<Ledger, 'balance' | 'overdue'>;
}): ReactNode {
  const {t} = useTranslation();
  const status = balanceStatusOf(ledger);
  const tone = BALANCE_TONES[status];
  // A debt that is not late stays black, so that the red ones stand out in a list.
  const amountTone = status === 'owes' ? 'ink' : tone;
  return (
    <View className="items-end gap-0.5">
      <Amount value={Math.abs(ledger.balance)} tone={amountTone} />
      <StatusPill label={t(`terms.balanceStatus.${status}`)} tone={tone} />
    </View>
  );
}
