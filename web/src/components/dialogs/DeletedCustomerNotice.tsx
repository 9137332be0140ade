import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

/** For a form whose customer was deleted in another tab or on another device. */
export function DeletedCustomerNotice({
  customerId,
}: {
  customerId: Id;
}): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const bringBack = (
    <Button
      isSmall
      onClick={() => run(() => restoreRecord(db, 'customers', customerId))}>
      {t('customers.conflict.entryForDeletedCustomer.restore')}
    </Button>
  );
  return (
    <Notice kind="error" actions={bringBack}>
      {t('customers.gone.meanwhile')} {t('customers.gone.cannotSave')}
    </Notice>
  );
}
