import {useAccountDetails} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Screen} from '@components/ui';
import {PasswordForm} from '../components/PasswordForm';
import {ServerReply} from '../components/ServerReply';

export function ChangePasswordScreen(): ReactNode {
  const {t} = useTranslation();
  const details = useAccountDetails();
  const title = t('account.password.change');

  return (
    <ServerReply title={title} query={details}>
      {({hasPassword}) =>
        hasPassword ? (
          <PasswordForm />
        ) : (
          <Screen title={title}>
            <Banner icon="google" message={t('account.password.googleOnly')} />
          </Screen>
        )
      }
    </ServerReply>
  );
}
