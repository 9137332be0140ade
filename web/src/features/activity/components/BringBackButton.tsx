import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';

interface BringBackButtonProps {
  customerId: Id;
  name: string;
}

export function BringBackButton({
  customerId,
  name,
}: BringBackButtonProps): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();

  async function bringBack(): Promise<void> {
    await restoreRecord(db, 'customers', customerId);
    showToast({message: t('activity.broughtBack', {name})});
  }

  return (
    <Button isSmall onClick={() => run(bringBack)}>
      {t('activity.bringBack')}
    </Button>
  );
}
