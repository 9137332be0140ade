import {useUnconfirmedEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import {Suspense, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {lazyDialog} from '@/navigation/lazyPart';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

const ConfirmEmailDialog = lazyDialog(
  async () =>
    (await import('@components/account/ConfirmEmailDialog')).ConfirmEmailDialog,
);

export function UnconfirmedEmailNotice(): ReactNode {
  const {t} = useTranslation();
  const email = useUnconfirmedEmail();
  const [isOpen, setIsOpen] = useState(false);
  const action = (
    <Button isSmall onClick={() => setIsOpen(true)}>
      {t('account.email.review')}
    </Button>
  );
  return (
    <>
      <Notice kind="info" actions={action}>
        {email && t('account.email.unconfirmed', {email})}
      </Notice>
      <Suspense>
        {isOpen && <ConfirmEmailDialog onClose={() => setIsOpen(false)} />}
      </Suspense>
    </>
  );
}
