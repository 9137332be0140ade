import {useMutation} from '@tanstack/react-query';
import {useStatementLink} from '@ustapad/core/hooks/statementLinks/useStatementLink';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {Copy, Link2Off} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {copyWhenReady} from '@/services/copyWhenReady';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

function closeSaying(message: string): void {
  closeDialog();
  showToast({message});
}

export function StatementLinkDialog({
  customerId,
}: Dialogs['statementLink']): ReactNode {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const ledger = useLedger(customerId);
  const link = useStatementLink(customerId);
  const copying = useMutation({
    mutationFn: () => copyWhenReady(link.share()),
    onSuccess: () => closeSaying(t('statementLink.copied')),
  });
  const stopping = useMutation({
    mutationFn: link.stop,
    onSuccess: () => closeSaying(t('statementLink.stopped')),
  });
  const failure = copying.error ?? stopping.error;

  return (
    <Dialog
      width="narrow"
      title={t('statementLink.title')}
      subtitle={ledger?.customer.name}
      onClose={closeDialog}>
      <DialogBody>
        <p className="text-muted">{t('statementLink.about')}</p>
        <Notice
          kind={link.retry ? 'error' : 'info'}
          actions={
            link.retry && (
              <Button isSmall onClick={link.retry}>
                {t('common.retry')}
              </Button>
            )
          }>
          {link.status}
        </Notice>
        {failure && !link.retry && (
          <Notice kind="error">{errorText(failure)}</Notice>
        )}
      </DialogBody>
      <DialogFooter>
        {link.isOpen && (
          <Button
            variant="quietDanger"
            icon={Link2Off}
            isBusy={stopping.isPending}
            onClick={() => stopping.mutate()}>
            {t('statementLink.stop')}
          </Button>
        )}
        <Button
          data-first
          variant="primary"
          icon={Copy}
          isBusy={copying.isPending}
          onClick={() => copying.mutate()}>
          {t('statementLink.copy')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
