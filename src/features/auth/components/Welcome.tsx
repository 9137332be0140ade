import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';
import {Logo} from './Logo';

export function Welcome(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="max-h-52 grow justify-center gap-2 pb-2">
      <View className="flex-row items-center gap-gap">
        <Logo size={48} />
        <Text role="heading" variant="balance">
          {t('common.appName')}
        </Text>
      </View>
      <Text tone="muted" maxFontSizeMultiplier={1.5}>
        {t('auth.promise')}
      </Text>
    </View>
  );
}
