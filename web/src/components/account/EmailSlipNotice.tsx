import type {EmailSlip} from '@ustapad/core/forms/account/useSlipCheck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

export function EmailSlipNotice({slip}: {slip: EmailSlip}): ReactNode {
  const {t} = useTranslation();
  const answers = (
    <>
      <Button isSmall onClick={slip.accept}>
        {t('account.email.acceptSlip')}
      </Button>
      <Button isSmall onClick={slip.keepTyped}>
        {t('account.email.keepTyped')}
      </Button>
    </>
  );
  return (
    <Notice kind="warning" actions={answers}>
      {t('account.email.slip', {email: slip.suggestion})}
    </Notice>
  );
}
