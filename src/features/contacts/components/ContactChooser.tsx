import type {DeviceContact} from '@ustapad/core/domain/customers/contacts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {SearchBar} from '@components/filters';
import {Button, Screen, Text} from '@components/ui';
import {useContactChoice} from '../hooks/useContactChoice';
import {useContactImport} from '../hooks/useContactImport';
import {ContactList} from './ContactList';
import {ImportButton} from './ImportButton';
import {OpeningBalances} from './OpeningBalances';

export function ContactChooser({
  contacts,
}: {
  contacts: DeviceContact[];
}): ReactNode {
  const {t} = useTranslation();
  const importing = useContactImport();
  const choice = useContactChoice(contacts, importing.customers);
  const {choosable} = choice;
  const count = choice.shown.length;
  const areAllChosen = choosable.every(choice.isChosen);
  // App Store rule 5.1.2(v) forbids Select all on contacts.
  const offersAll = Platform.OS !== 'ios' && choosable.length > 0;

  if (importing.addedIds.length > 0)
    return <OpeningBalances customerIds={importing.addedIds} />;
  return (
    <Screen
      scroll={false}
      title={t('contacts.title')}
      footer={<ImportButton chosen={choice.chosen} importing={importing} />}>
      <View className="px-page pt-1">
        <SearchBar
          placeholder={t('contacts.search')}
          value={choice.search}
          onChange={choice.setSearch}
        />
      </View>
      <View className="min-h-touch flex-row items-center pl-page pr-2">
        <Text variant="secondary" className="flex-1">
          {t('contacts.count', {count})}
        </Text>
        {offersAll && (
          <Button
            variant="text"
            label={t(
              areAllChosen ? 'contacts.deselectAll' : 'common.selectAll',
            )}
            onPress={() => choice.setChosen(choosable, !areAllChosen)}
          />
        )}
      </View>
      <ContactList choice={choice} />
    </Screen>
  );
}
