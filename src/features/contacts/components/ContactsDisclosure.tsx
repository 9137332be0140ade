import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Google Play wants the upload explained, and agreed to, before Android asks for contacts. */
export function ContactsDisclosure({
  onAgree,
}: {
  onAgree: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="contacts-outline"
      title={t('contacts.disclosure.title')}
      message={t('contacts.disclosure.message')}
      action={{label: t('contacts.disclosure.agree'), onPress: onAgree}}
      secondaryAction={{
        label: t('contacts.disclosure.decline'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
