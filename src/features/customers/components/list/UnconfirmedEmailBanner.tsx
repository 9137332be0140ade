import {useUnconfirmedEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Hide it with `isHidden`, since mounting it again asks the server again. */
export function UnconfirmedEmailBanner({
  isHidden,
}: {
  isHidden?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const email = useUnconfirmedEmail();
  if (!email || isHidden) return null;

  return (
    <Banner
      icon="email-outline"
      message={t('account.email.unconfirmed', {email})}
      action={{
        label: t('account.email.review'),
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
