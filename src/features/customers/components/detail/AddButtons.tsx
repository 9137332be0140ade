import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';

interface AddButtonsProps {
  customerId: Id;
  /** Turns to a tab where the new entry will appear. */
  reveal: (tab: EntryTab) => void;
}

export function AddButtons({customerId, reveal}: AddButtonsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  function addJob(): void {
    navigation.navigate('JobEdit', {customerId});
    reveal('jobs');
  }

  function addPayment(): void {
    navigation.navigate('PaymentEdit', {customerId});
    reveal('payments');
  }

  return (
    <View className="flex-row gap-2">
      <Button
        compact
        variant="secondary"
        className="shrink grow"
        icon="wrench-outline"
        label={t('jobs.add')}
        onPress={addJob}
      />
      <Button
        compact
        className="shrink grow"
        icon="cash-plus"
        label={t('payments.add')}
        onPress={addPayment}
      />
    </View>
  );
}
