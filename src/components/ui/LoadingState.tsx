import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Spinner} from './Spinner';
import {Text} from './Text';

export function LoadingState({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-busy
      className="grow items-center justify-center gap-gap p-8">
      <Spinner size="large" />
      <Text variant="secondary" className="text-center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}
