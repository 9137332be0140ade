import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface NoContactsProps {
  /** On iOS it is also empty when the user has shared none of their contacts. */
  reason: 'denied' | 'empty';
  onBackFromSettings: () => void;
}

export function NoContacts({
  reason,
  onBackFromSettings,
}: NoContactsProps): ReactNode {
  const {t} = useTranslation();
  const {links, platform} = useServices();
  const navigation = useAppNavigation();
  const {run} = useAction();

  // Asks again only on a return from the system's settings. Android's
  // permission dialog also counts as leaving the app, so asking on every return
  // would loop.
  const isInSettings = useRef(false);
  const onForeground = useEffectEvent((isInFront: boolean) => {
    if (!isInFront || !isInSettings.current) return;
    isInSettings.current = false;
    onBackFromSettings();
  });
  useEffect(
    () => platform.watchForeground(isInFront => onForeground(isInFront)),
    [platform],
  );

  function openSettings(): void {
    isInSettings.current = true;
    void run(links.openSettings);
  }

  return (
    <EmptyState
      icon={reason === 'denied' ? 'account-lock-outline' : 'contacts-outline'}
      title={t(`contacts.${reason}.title`)}
      message={t(`contacts.${reason}.message`)}
      action={{label: t('common.openSettings'), onPress: openSettings}}
      secondaryAction={{
        label: t('contacts.addByHand'),
        onPress: () => navigation.replace('CustomerEdit'),
      }}
    />
  );
}
