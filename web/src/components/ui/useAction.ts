import {
  deleteRecord,
  restoreRecord,
  type Deletable,
} from '@ustapad/core/data/actions/deletion';
import type {Id} from '@ustapad/core/domain/fields';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useAccount} from '@ustapad/core/hooks/useSession';

import {showToast} from './toast.store';

/** Runs an action that has no form, and says so if it fails. */
export function useAction(): (action: () => Promise<unknown>) => void {
  const errorText = useErrorText();
  return action =>
    void action().catch((error: unknown) =>
      showToast({message: errorText(error), isError: true}),
    );
}

/** Deletes a record, and offers to undo that. */
export function useDelete(): (
  collection: Deletable,
  id: Id,
  message: string,
) => void {
  const {book} = useAccount();
  const run = useAction();
  return (collection, id, message) =>
    run(async () => {
      await deleteRecord(book, collection, id);
      showToast({message, undo: () => restoreRecord(book, collection, id)});
    });
}
