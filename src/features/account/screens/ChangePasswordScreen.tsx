import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {NeedsPassword} from '../components/NeedsPassword';
import {PasswordForm} from '../components/PasswordForm';

export function ChangePasswordScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <NeedsPassword title={t('account.password.change')}>
      <PasswordForm />
    </NeedsPassword>
  );
}
