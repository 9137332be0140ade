import {useSetUpOffer} from '@ustapad/core/hooks/settings/useSetUpOffer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {Card, IconBadge, IconButton, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function SetUpCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {run} = useAction();
  const offer = useSetUpOffer();
  if (!offer) return null;

  return (
    <Card flush className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={t('setUp.title')}
        accessibilityHint={offer.summary}
        onPress={() => navigation.navigate('SetUp')}
        className="flex-1 flex-row items-center gap-gap py-2.5 pl-3 active:bg-brand-tint">
        <IconBadge icon="storefront-outline" />
        <View className="flex-1">
          <Text tone="brand" weight="semibold">
            {t('setUp.title')}
          </Text>
          <Text variant="secondary">{offer.summary}</Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        tone="muted"
        label={t('setUp.putOff')}
        onPress={() =>
          run(offer.putOff, {done: t('setUp.putOffDone'), undo: undo => undo()})
        }
      />
    </Card>
  );
}
