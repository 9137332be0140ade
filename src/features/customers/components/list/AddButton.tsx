import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Sits in the header, since a floating button would cover a customer's balance. */
export function AddButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('customers.add')}
      onPress={() => navigation.navigate('CustomerEdit')}
      className="mr-2.5 h-11 w-11 items-center justify-center rounded-full bg-brand active:bg-brand-pressed">
      <Icon name="plus" size={24} tone="inverse" />
    </Pressable>
  );
}
