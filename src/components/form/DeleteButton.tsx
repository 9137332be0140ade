import type {ResultText} from '@ustapad/core/hooks/useResultText';
import type {Restorable} from '@ustapad/core/domain/records/collections';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteWithUndo} from '@/hooks/useDeleteWithUndo';
import {IconButton} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface DeleteButtonProps {
  form: {reset: () => void};
  collection: Restorable;
  id: Id;
  /** Shown in the snackbar, beside Undo. */
  done: ResultText;
  /** Called in place of `deleteRecord`, for a record that is deleted in its own way. */
  remove?: () => Promise<void>;
}

/** For a `FormScreen`'s header: deletes the form's record, and goes back. */
export function DeleteButton({
  form,
  collection,
  id,
  done,
  remove,
}: DeleteButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();

  async function deleteAndLeave(): Promise<void> {
    if (!(await deleteWithUndo(collection, id, done, remove))) return;
    form.reset();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="overdue"
      label={t('common.delete')}
      onPress={deleteAndLeave}
    />
  );
}
