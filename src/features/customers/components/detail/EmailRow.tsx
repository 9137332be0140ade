import {mailtoLink} from '@ustapad/core/domain/messages/messageLinks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Icon, Text} from '@components/ui';

export function EmailRow({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  const snackbar = useSnackbar();

  async function write(): Promise<void> {
    if ((await links.open(mailtoLink(email))) === 'notInstalled')
      snackbar.show(t('messages.cannotOpen.email'));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('messages.writeTo', {email})}
      onPress={write}
      className="min-h-touch flex-row items-center gap-gap px-card active:bg-brand-tint">
      <Icon name="email-outline" size={20} tone="brand" />
      <Text variant="secondary" tone="brand" className="flex-1">
        {email}
      </Text>
    </Pressable>
  );
}
