import {useBook} from '@ustapad/core/hooks/useBook';
import {countryName} from '@ustapad/core/i18n/countries';
import {describeTerm} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Icon, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function BusinessCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {businessName, currency, country, language, paymentTermDays} = useBook(
    book => book.settings,
  );
  const term =
    paymentTermDays === null
      ? t('common.none')
      : describeTerm(paymentTermDays, t);

  return (
    <Card
      className="gap-gap"
      onPress={() => navigation.navigate('BusinessDetails')}>
      <View className="flex-row items-center gap-gap">
        <View className="h-12 w-12 items-center justify-center rounded-card bg-brand">
          <Icon name="storefront-outline" size={26} tone="inverse" />
        </View>
        <View className="flex-1">
          <Text variant="section" numberOfLines={2}>
            {businessName ?? t('settings.business.title')}
          </Text>
          <Text variant="secondary">
            {t(businessName ? 'settings.business.title' : 'data.business.add')}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </View>
      <View className="flex-row gap-2 border-t border-border pt-gap">
        <Fact label={t('data.business.currency')} value={currency} />
        <Fact
          label={t('settings.business.country')}
          value={countryName(country, language)}
        />
        <Fact label={t('data.business.term')} value={term} />
      </View>
    </Card>
  );
}

function Fact({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View className="shrink grow">
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text
        variant="secondary"
        tone="ink"
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="max-w-32">
        {value}
      </Text>
    </View>
  );
}
