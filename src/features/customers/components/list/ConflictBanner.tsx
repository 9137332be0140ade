import {
  confirmDeletion,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Banner} from '@components/ui';

/** Asks about one conflict at a time; the next shows once it is settled. */
export function ConflictBanner(): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {run} = useAction();
  const conflict = useBook(state => state.conflicts[0]);
  if (!conflict) return null;

  const {customer, kind} = conflict;
  return (
    <Banner
      kind="warning"
      message={t(`customers.conflict.${kind}.message`, {name: customer.name})}
      action={{
        label: t(`customers.conflict.${kind}.restore`),
        onPress: () => run(() => restoreRecord(db, 'customers', customer.id)),
      }}
      secondaryAction={{
        label: t(`customers.conflict.${kind}.confirm`),
        onPress: () => run(() => confirmDeletion(db, customer.id)),
      }}
    />
  );
}
