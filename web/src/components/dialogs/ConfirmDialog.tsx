import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonVariant} from '@components/ui/Button';
import {Dialog, DialogBody, DialogFooter, type DialogProps} from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  variant?: ButtonVariant;
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  variant = 'danger',
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();

  function confirm(): void {
    dialog.onClose();
    onConfirm();
  }

  return (
    <Dialog width="narrow" {...dialog}>
      <DialogBody>{children}</DialogBody>
      <DialogFooter>
        <Button data-first onClick={dialog.onClose}>
          {t('common.cancel')}
        </Button>
        <Button variant={variant} onClick={confirm}>
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
