import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@components/ui';
import type {AppRoutes} from '@navigation/routes';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface MarkPaidButtonProps {
  /** Tells a screen reader which job or installment this is. */
  what: string;
  target: AppRoutes['PaymentEdit'];
}

export function MarkPaidButton({what, target}: MarkPaidButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${t('installments.markPaid')}: ${what}`}
      onPress={() => navigation.navigate('PaymentEdit', target)}
      className="min-h-touch justify-center active:opacity-60">
      <View className="min-h-chip justify-center rounded-full bg-brand-tint px-3">
        <Text
          variant="secondary"
          tone="brand"
          weight="semibold"
          maxFontSizeMultiplier={1.3}>
          {t('installments.markPaid')}
        </Text>
      </View>
    </Pressable>
  );
}
