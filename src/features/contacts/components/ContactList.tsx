import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar, ChoiceRow, EmptyState, List, StatusPill} from '@components/ui';
import type {ContactChoice} from '../hooks/useContactChoice';

const EDGE_TO_EDGE = {paddingHorizontal: 4};

export function ContactList({choice}: {choice: ContactChoice}): ReactNode {
  const {t} = useTranslation();
  const {shown, search, setSearch, isChosen, setChosen} = choice;

  return (
    <View className="flex-1 border-t border-border bg-card">
      <List
        data={shown}
        resetKey={search}
        separator="none"
        contentContainerStyle={EDGE_TO_EDGE}
        keyExtractor={contact => contact.sourceId}
        renderItem={({item: contact}) => (
          <ChoiceRow
            title={contact.name}
            subtitle={contact.phone ?? t('contacts.noPhone')}
            leading={<Avatar name={contact.name} size={40} />}
            trailing={
              contact.onFile && (
                <StatusPill tone="paid" label={t('contacts.onFile')} />
              )
            }
            checked={contact.onFile || isChosen(contact)}
            disabled={contact.onFile}
            onPress={() => setChosen([contact], !isChosen(contact))}
          />
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('contacts.noMatch')}
            secondaryAction={{
              label: t('contacts.showAll'),
              onPress: () => setSearch(''),
            }}
          />
        }
      />
    </View>
  );
}
