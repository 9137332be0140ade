import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, ListRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DeletionWarning(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {email} = useAccount();
  return (
    <Card flush className="pt-1">
      <ListRow
        destructive
        icon="alert-outline"
        title={t('account.delete.title')}
        subtitle={email}
      />
      <View className="gap-gap px-card pb-card">
        <Text>{t('account.delete.message')}</Text>
        <Button
          variant="secondary"
          icon="content-save-outline"
          label={t('data.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
    </Card>
  );
}
