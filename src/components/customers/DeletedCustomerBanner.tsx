import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Banner} from '@components/ui';

/** For a form, which keeps what was typed when another device deletes its customer. */
export function DeletedCustomerBanner({
  customerId,
}: {
  customerId: Id;
}): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {run} = useAction();
  const deletedAt = useBook(
    ({records}) => records.customers.get(customerId)?.deletedAt,
  );

  if (!deletedAt) return null;
  return (
    <Banner
      kind="warning"
      message={t('customers.gone.meanwhile')}
      action={{
        label: t('customers.conflict.entryForDeletedCustomer.restore'),
        onPress: () => run(() => restoreRecord(db, 'customers', customerId)),
      }}
    />
  );
}
