import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {ActionPill} from '@components/ui';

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
  const {run} = useAction();
  return (
    <View className="items-end px-gap pb-gap">
      <ActionPill
        icon="restore"
        label={t('activity.bringBack')}
        onPress={() =>
          run(() => restoreRecord(db, 'customers', customerId), {
            done: t('activity.broughtBack', {name}),
          })
        }
      />
    </View>
  );
}
