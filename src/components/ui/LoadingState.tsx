import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {toneColors} from '@theme/tones';
import {Text} from './Text';

export function LoadingState({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-busy
      className="grow items-center justify-center gap-gap p-8">
      <ActivityIndicator size="large" color={toneColors.brand} />
      <Text variant="secondary" className="text-center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}
