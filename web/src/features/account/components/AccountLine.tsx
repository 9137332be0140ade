import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import {LogOut} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/ui/Button';
import {SignOutDialog} from './SignOutDialog';

export function AccountLine(): ReactNode {
  const {t} = useTranslation();
  const email = useAccountEmail();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <div className="mt-2 flex items-center justify-between gap-1 border-t pl-3 pt-2 max-lg:hidden">
      <span title={email} className="truncate text-caption text-muted">
        {email}
      </span>
      <IconButton
        icon={LogOut}
        label={t('account.signOut.action')}
        onClick={() => setIsLeaving(true)}
      />
      {isLeaving && <SignOutDialog onClose={() => setIsLeaving(false)} />}
    </div>
  );
}
