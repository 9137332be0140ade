import {useMerge} from '@ustapad/core/hooks/customers/useMerge';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {ConfirmDialog} from '@components/dialogs/ConfirmDialog';
import {CheckRow} from '@components/form/CheckRow';

export function MergeDialog({keptId, twinId}: Dialogs['merge']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const run = useAction();
  const merge = useMerge(keptId, twinId);
  if (!merge) return null;
  const {dropOffer} = merge;

  const confirm = (): void =>
    run(async () => {
      const undo = await merge.run();
      showToast({
        ...resultText(t('customers.merge.done'), 'customers', keptId),
        undo,
      });
    });

  return (
    <ConfirmDialog
      variant="primary"
      title={t('customers.merge.title')}
      confirmLabel={t('customers.merge.confirm')}
      onConfirm={confirm}
      onClose={closeDialog}>
      <p className="text-muted">{merge.explanation}</p>
      {dropOffer && (
        <CheckRow isChecked={dropOffer.isTicked} onChange={dropOffer.toggle}>
          <span>
            <span className="block font-medium">{dropOffer.label}</span>
            <span className="block text-caption text-muted">
              {dropOffer.hint}
            </span>
          </span>
        </CheckRow>
      )}
      <p className="font-semibold">{merge.balanceAfter}</p>
    </ConfirmDialog>
  );
}
