import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@navigation/useAppNavigation';
import {EmptyState, Screen} from '@components/ui';

/** Takes the place of a screen whose customer has been deleted. */
export function CustomerGone(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="account-off-outline"
        title={t('customers.gone.title')}
        message={t('customers.gone.message')}
        action={{
          label: t('customers.gone.back'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Customers'}),
        }}
      />
    </Screen>
  );
}
