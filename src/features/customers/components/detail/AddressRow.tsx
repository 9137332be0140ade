import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useOpenMap} from '@/hooks/useOpenMap';
import {Icon, Text} from '@components/ui';

export function AddressRow({address}: {address: string}): ReactNode {
  const {t} = useTranslation();
  const openMap = useOpenMap();
  return (
    <Pressable
      role="link"
      aria-label={t('customers.openMap', {address})}
      onPress={() => openMap(address)}
      className="min-h-touch flex-row items-center gap-gap px-card py-1.5 active:bg-brand-tint">
      <Icon name="map-marker-outline" size={20} tone="brand" />
      <Text variant="secondary" tone="brand" weight="medium" className="flex-1">
        {address}
      </Text>
    </Pressable>
  );
}
