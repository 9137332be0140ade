import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ErrorState} from '@components/ui';

export function UnreadableScreen(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  return (
    <View className="flex-1 bg-page px-page">
      <ErrorState
        title={t('auth.unreadable.title')}
        message={t('auth.unreadable.message')}
        onRetry={client.start}
      />
    </View>
  );
}
