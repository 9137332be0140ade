import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {DebtorRow} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, Card, ChoiceRow, IconButton} from '@components/ui';

interface DebtorCardProps {
  ledger: Ledger;
  row: DebtorRow;
  onEdit: () => void;
}

export function DebtorCard({
  ledger: {customer, balance},
  row,
  onEdit,
}: DebtorCardProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, address} = customer;

  return (
    <Card flush className="flex-row items-center">
      <View className="-mr-gap flex-1">
        <ChoiceRow
          title={name}
          subtitle={
            row.amount === balance
              ? address?.split(/[,\n]/)[0]
              : t('payments.whoPaid.owes', {amount: format.money(balance)})
          }
          checked={row.isTicked}
          onPress={row.toggle}
          trailing={
            <Amount value={row.amount} tone={row.isTicked ? 'paid' : 'ink'} />
          }
        />
      </View>
      <IconButton
        icon="pencil-outline"
        tone="brand"
        label={t('payments.whoPaid.changeAmount', {name})}
        onPress={onEdit}
      />
    </Card>
  );
}
