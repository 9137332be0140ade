import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {DiscardGuard} from '@/hooks/useDiscardGuard';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

/** Goes between a dialog's body and its footer. */
export function DiscardQuestion({guard}: {guard: DiscardGuard}): ReactNode {
  const {t} = useTranslation();
  if (!guard.isAsking) return null;

  const answers = (
    <>
      <Button isSmall autoFocus onClick={guard.keepEditing}>
        {t('common.discard.keep')}
      </Button>
      <Button isSmall variant="danger" onClick={guard.discard}>
        {t('common.discard.confirm')}
      </Button>
    </>
  );
  return (
    <div className="px-page pb-3 sm:px-6">
      <Notice kind="warning" actions={answers}>
        {t('common.discard.title')}
      </Notice>
    </div>
  );
}
