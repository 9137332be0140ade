import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Logo} from '../components/Logo';

/** Carries on from the native launch screen while the book is read. */
export function StartingScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-page">
      <Logo size={96} />
    </View>
  );
}
