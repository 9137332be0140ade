import {balanceStatusOf, type Ledger} from '@ustapad/core/domain/ledger/ledger';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, StatusPill} from '@components/ui';
import {AMOUNT_TONES} from './amountTones';

/** The right-hand side of a customer's row. */
export function CustomerBalance({
  ledger,
}: {
  ledger: Pick<Ledger, 'balance' | 'overdue'>;
}): ReactNode {
  const {t} = useTranslation();
  const status = balanceStatusOf(ledger);
  const tone = BALANCE_TONES[status];
  return (
    <View className="items-end gap-0.5">
      <Amount value={Math.abs(ledger.balance)} tone={AMOUNT_TONES[status]} />
      <StatusPill label={t(`terms.balanceStatus.${status}`)} tone={tone} />
    </View>
  );
}
