import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import {Trash2} from 'lucide-react';
import type {KeyboardEvent, ReactNode, SyntheticEvent} from 'react';
import {flushSync} from 'react-dom';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {hideToast} from '@/store/toast.store';
import {Button, type ButtonVariant} from '@components/ui/Button';
import {Kbd} from '@components/ui/Kbd';
import {Notice} from '@components/ui/Notice';
import {Dialog, DialogBody, DialogFooter, type DialogProps} from './Dialog';
import {DiscardQuestion} from './DiscardQuestion';
import {dropKeys, holdKeys} from './typeAhead';
import {useEnterGuard} from './useEnterGuard';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';

export interface FormDialogProps<
  Values extends FieldValues,
> extends DialogProps {
  saving: SavingForm<Values>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** It opens with the user's own text, so Enter may save it at once. */
  isAlreadyTyped?: boolean;
  /** A notice that says why the form cannot be saved just now. */
  obstacle?: ReactNode;
  /** Each of these is called after the dialog has closed. The last two add their button. */
  onSaved?(): void;
  onSavedForAnother?(): void;
  onDelete?(): void;
}

export function FormDialog<Values extends FieldValues>({
  saving,
  submitLabel,
  submitVariant = 'primary',
  isAlreadyTyped,
  obstacle,
  onSaved,
  onSavedForAnother,
  onDelete,
  onClose,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactNode {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control: saving.form.control});
  const guard = useDiscardGuard(isDirty, onClose);
  const enterGuard = useEnterGuard(isAlreadyTyped);

  function closeThen(next?: () => void): void {
    onClose();
    next?.();
  }

  async function save(event: SyntheticEvent, next?: () => void): Promise<void> {
    event.preventDefault();
    if (obstacle) return;
    const releaseKeys = holdKeys();
    if (!(await saving.submit())) return dropKeys();
    // An earlier toast's Ctrl+Z would now undo the wrong entry.
    hideToast();
    flushSync(() => closeThen(next));
    releaseKeys();
  }

  function saveOnCtrlEnter(event: KeyboardEvent): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
      void save(event, onSavedForAnother ?? onSaved);
  }

  return (
    <Dialog {...dialog} onClose={guard.askToClose}>
      <form
        noValidate
        autoComplete="off"
        onSubmit={event => void save(event, onSaved)}
        onKeyDown={saveOnCtrlEnter}
        {...enterGuard}
        className="flex min-h-0 flex-col">
        <DialogBody>{children}</DialogBody>
        <div className="space-y-2 px-page py-3 empty:hidden sm:px-6">
          {obstacle}
          <Notice kind="error">{saving.failure?.message}</Notice>
        </div>
        <DiscardQuestion guard={guard} />
        <DialogFooter>
          {onDelete && (
            <Button
              variant="quietDanger"
              icon={Trash2}
              onClick={() => closeThen(onDelete)}
              className="-ml-3 mr-auto">
              {t('common.delete')}
            </Button>
          )}
          <Button
            variant="quiet"
            onClick={guard.askToClose}
            className="max-sm:hidden">
            {t('common.cancel')}
          </Button>
          {onSavedForAnother && (
            <Button
              aria-keyshortcuts="Control+Enter"
              onClick={event => void save(event, onSavedForAnother)}>
              {t('web.saveAndAddAnother')}
              <Kbd>Ctrl+Enter</Kbd>
            </Button>
          )}
          <Button
            type="submit"
            variant={submitVariant}
            isBusy={saving.isSaving}
            className="min-w-24">
            {submitLabel ?? t('common.save')}
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}
