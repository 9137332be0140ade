import {telLink} from '@ustapad/core/domain/phones/telLink';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Icon, Text} from '@components/ui';

export function CallRow({phone}: {phone: string}): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  const snackbar = useSnackbar();
  const country = useBook(book => book.settings.country);

  async function call(): Promise<void> {
    const link = telLink(phone, country);
    if (!link) snackbar.show(t('messages.invalidPhone'));
    else if ((await links.open(link)) === 'notInstalled')
      snackbar.show(t('customers.cannotCall'));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('customers.call', {phone})}
      onPress={call}
      className="min-h-touch shrink flex-row items-center gap-gap pl-card pr-2 active:bg-brand-tint">
      <Icon name="phone-outline" size={20} tone="brand" />
      <Text
        variant="secondary"
        tone="brand"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        className="shrink">
        {phone}
      </Text>
    </Pressable>
  );
}
