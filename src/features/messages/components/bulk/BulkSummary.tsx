import type {BulkRun} from '@ustapad/core/domain/messages/bulkSend';
import {useSkippedGroups} from '@ustapad/core/hooks/messages/useSkippedGroups';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button, IconBadge, ListRow, ListSection, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {removeBulkMessage} from '../../bulkMessage.repository';
import {useJustAppeared} from '../../hooks/useJustAppeared';

export function BulkSummary({run}: {run: BulkRun}): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const navigation = useAppNavigation();
  const action = useAction();
  const skipped = useSkippedGroups(run);
  const justAppeared = useJustAppeared();

  // Kept until the user leaves: the last message may still be open in WhatsApp.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void action.run(() => removeBulkMessage(db)),
      ),
    [action, db, navigation],
  );

  return (
    <Screen
      title={t('messages.bulk.finished')}
      footer={
        <Button
          label={t('common.done')}
          disabled={justAppeared}
          onPress={navigation.goBack}
        />
      }>
      <ListSection>
        <ListRow
          leading={<IconBadge icon="check" tone="paid" />}
          title={t('messages.bulk.opened', {count: run.opened})}
          subtitle={run.opened > 0 ? t('messages.bulk.openedHint') : null}
        />
      </ListSection>
      {run.skipped.length > 0 && (
        <ListSection>
          <ListRow
            leading={<IconBadge icon="debug-step-over" tone="owed" />}
            title={t('messages.bulk.skipped', {count: run.skipped.length})}
          />
          {skipped.map(({reason, names, count}) => (
            <ListRow
              key={reason}
              title={reason}
              subtitle={names}
              value={count}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
