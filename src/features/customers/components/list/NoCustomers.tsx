import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button, EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {ConflictBanner} from './ConflictBanner';
import {SetUpCard} from './SetUpCard';
import {UnconfirmedEmailBanner} from './UnconfirmedEmailBanner';

export function NoCustomers(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollView contentContainerClassName="grow justify-center px-page pb-10">
      <View className="gap-gap">
        <ConflictBanner />
        <UnconfirmedEmailBanner />
        <SetUpCard />
      </View>
      <View className="-mb-gap">
        <EmptyState
          icon="account-multiple-outline"
          title={t('customers.empty.title')}
          message={t('customers.empty.message')}
          action={{
            icon: 'plus',
            label: t('customers.add'),
            onPress: () => navigation.navigate('CustomerEdit'),
          }}
          secondaryAction={{
            icon: 'contacts-outline',
            label: t('customers.importContacts'),
            onPress: () => navigation.navigate('ContactImport'),
          }}
        />
      </View>
      <Button
        variant="text"
        className="mx-card"
        label={t('spreadsheet.title')}
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
    </ScrollView>
  );
}
