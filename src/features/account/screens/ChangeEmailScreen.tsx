import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailForm} from '../components/EmailForm';
import {NeedsPassword} from '../components/NeedsPassword';

export function ChangeEmailScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <NeedsPassword title={t('account.email.change')}>
      <EmailForm />
    </NeedsPassword>
  );
}
