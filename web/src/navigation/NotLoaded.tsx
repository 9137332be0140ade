import {useMutation} from '@tanstack/react-query';
import {CloudOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog} from '@/store/dialog.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Notice} from '@components/ui/Notice';

export function NotLoadedPage(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('web.notLoaded.title')}
      message={t('web.notLoaded.message')}>
      <ReloadButton />
    </EmptyState>
  );
}

export function NotLoadedDialog({
  onClose = closeDialog,
}: {
  onClose?(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Dialog width="narrow" title={t('web.notLoaded.title')} onClose={onClose}>
      <DialogBody>
        <p className="text-muted">{t('web.notLoaded.message')}</p>
      </DialogBody>
      <DialogFooter>
        <ReloadButton />
      </DialogFooter>
    </Dialog>
  );
}

/** With no server to answer, a reload would swap a working panel for the browser's error page. */
async function reloadIfServerAnswers(): Promise<void> {
  const {ok, status} = await fetch('/health');
  if (!ok) throw new Error(`The server answered ${status}`);
  window.location.reload();
}

function ReloadButton(): ReactNode {
  const {t} = useTranslation();
  const reload = useMutation({
    mutationFn: reloadIfServerAnswers,
    networkMode: 'always',
  });
  return (
    <>
      <div className="w-full empty:hidden">
        <Notice kind="error">
          {reload.isError && t('web.notLoaded.stillOffline')}
        </Notice>
      </div>
      <Button
        data-first
        variant="primary"
        isBusy={reload.isPending}
        onClick={() => reload.mutate()}>
        {t('web.notLoaded.reload')}
      </Button>
    </>
  );
}
