import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ListRow, ListSection} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {SignOutDialog} from './SignOutDialog';

export function AccountSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const email = useAccountEmail();
  const signOut = useToggle();

  return (
    <>
      <ListSection title={t('account.title')}>
        <ListRow
          icon="email-outline"
          title={t('account.email.change')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-outline"
          title={t('account.password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="devices"
          title={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          trailing={null}
          onPress={signOut.open}
        />
      </ListSection>
      <ListSection>
        <ListRow
          destructive
          icon="account-remove-outline"
          title={t('account.delete.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      {signOut.isOpen && <SignOutDialog onClose={signOut.close} />}
    </>
  );
}
