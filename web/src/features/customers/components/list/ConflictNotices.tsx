import {
  confirmDeletion,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

const MOST_AT_ONCE = 3;

export function ConflictNotices(): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const conflicts = useBook(state => state.conflicts);

  return conflicts
    .slice(0, MOST_AT_ONCE)
    .map(({customer: {id, name}, kind}) => (
      <Notice
        key={id}
        kind="warning"
        actions={
          <>
            <Button
              isSmall
              onClick={() => run(() => restoreRecord(db, 'customers', id))}>
              {t(`customers.conflict.${kind}.restore`)}
            </Button>
            <Button
              isSmall
              variant="quietDanger"
              onClick={() => run(() => confirmDeletion(db, id))}>
              {t(`customers.conflict.${kind}.confirm`)}
            </Button>
          </>
        }>
        {t(`customers.conflict.${kind}.message`, {name})}
      </Notice>
    ));
}
