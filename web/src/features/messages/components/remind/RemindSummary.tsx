import type {BulkRun} from '@ustapad/core/domain/messages/bulkSend';
import {useSkippedGroups} from '@ustapad/core/hooks/messages/useSkippedGroups';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog} from '@/store/dialog.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {ListRow} from '@components/ui/ListRow';

export function RemindSummary({run}: {run: BulkRun}): ReactNode {
  const {t} = useTranslation();
  const skipped = useSkippedGroups(run);
  return (
    <Dialog
      width="narrow"
      title={t('messages.bulk.finished')}
      onClose={closeDialog}>
      <DialogBody>
        <ul>
          <ListRow
            title={t('messages.bulk.opened', {count: run.opened})}
            detail={run.opened > 0 && t('messages.bulk.openedHint')}
          />
          {skipped.length > 0 && (
            <ListRow
              title={t('messages.bulk.skipped', {count: run.skipped.length})}
            />
          )}
          {skipped.map(({reason, names, count}) => (
            <ListRow key={reason} detail={`${reason}: ${names}`}>
              {count}
            </ListRow>
          ))}
        </ul>
      </DialogBody>
      <DialogFooter>
        <Button data-first variant="primary" onClick={closeDialog}>
          {t('common.done')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
