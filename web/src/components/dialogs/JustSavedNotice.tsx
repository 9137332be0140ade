import {useState, type MouseEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import type {JustSaved} from '@/store/dialog.store';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

/** Stands in for the toast after "Save and add another", since the next dialog would cover it. */
export function JustSavedNotice({saved}: {saved?: JustSaved}): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const [isUndone, setIsUndone] = useState(false);
  if (!saved) return null;

  function undo({currentTarget: button}: MouseEvent): void {
    // The button is about to go, and typing carries on where the dialog started.
    button
      .closest('dialog')
      ?.querySelector<HTMLElement>('[data-first]')
      ?.focus();
    run(async () => {
      await saved?.undo?.();
      setIsUndone(true);
    });
  }

  const undoButton = saved.undo && !isUndone && (
    <Button isSmall onClick={undo}>
      {t('common.undo')}
    </Button>
  );
  return (
    <Notice kind={isUndone ? 'info' : 'success'} actions={undoButton}>
      {isUndone ? t('common.undone') : saved.message}: {saved.about}
    </Notice>
  );
}
