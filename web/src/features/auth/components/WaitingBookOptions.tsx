import type {Account} from '@ustapad/core/contract/auth';
import {useWaitingBackup} from '@ustapad/core/features/backup/hooks/useBackup';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useClient} from '@ustapad/core/hooks/useSession';
import {Download, UserPlus} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/dialogs/ConfirmDialog';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {TaskStatus} from '@components/ui/TaskStatus';
import {downloadLongFile} from '@services/files';
import {CarryBookDialog} from './CarryBookDialog';

/** The ways to reach a book whose account the server may no longer have. */
export function WaitingBookOptions({account}: {account: Account}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const errorText = useErrorText();
  const backup = useWaitingBackup(account.id);
  const [open, setOpen] = useState<'carry' | 'erase' | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [eraseFailure, setEraseFailure] = useState<string | null>(null);

  function erase(): void {
    client
      .eraseWaitingBook()
      .catch((error: unknown) => setEraseFailure(errorText(error)));
  }

  return (
    <div className="flex flex-col gap-2">
      <Button
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}>
        {t('auth.waitingBook.open')}
      </Button>
      {isExpanded && (
        <div className="card flex flex-col gap-2 p-4">
          <p className="font-semibold">{t('auth.waitingBook.title')}</p>
          <p className="text-muted">{t('auth.waitingBook.intro')}</p>
          <Button icon={UserPlus} onClick={() => setOpen('carry')}>
            {t('auth.waitingBook.carry')}
          </Button>
          <Button
            icon={Download}
            isBusy={backup.progress !== null}
            onClick={() => void backup.make(downloadLongFile)}>
            {t('backup.make.download')}
          </Button>
          <Button
            variant="quietDanger"
            disabled={backup.progress !== null}
            onClick={() => setOpen('erase')}>
            {t('auth.waitingBook.erase')}
          </Button>
          <TaskStatus task={backup} />
          <Notice kind="error">{eraseFailure}</Notice>
        </div>
      )}
      {open === 'carry' && (
        <CarryBookDialog email={account.email} onClose={() => setOpen(null)} />
      )}
      {open === 'erase' && (
        <ConfirmDialog
          title={t('auth.waitingBook.eraseTitle')}
          confirmLabel={t('auth.waitingBook.eraseConfirm')}
          onConfirm={erase}
          onClose={() => setOpen(null)}>
          <p className="text-muted">{t('auth.waitingBook.eraseMessage')}</p>
        </ConfirmDialog>
      )}
    </div>
  );
}
