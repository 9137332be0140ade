import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {EntryTab} from '../../hooks/useEntryRows';

interface MainActionsProps {
  customerId: Id;
  /** Turns to the tab where the new entry will appear. */
  showTab: (tab: EntryTab) => void;
}

export function MainActions({
  customerId,
  showTab,
}: MainActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  function addJob(): void {
    navigation.navigate('JobEdit', {customerId});
    showTab('jobs');
  }

  function addPayment(): void {
    navigation.navigate('PaymentEdit', {customerId});
    showTab('payments');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        icon="wrench-outline"
        label={t('jobs.add')}
        onPress={addJob}
      />
      <Button
        className="grow"
        icon="cash-plus"
        label={t('payments.add')}
        onPress={addPayment}
      />
    </View>
  );
}
