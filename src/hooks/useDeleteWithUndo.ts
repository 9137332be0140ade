import {
  deleteRecord,
  restoreRecord,
  type Deletable,
} from '@ustapad/core/data/actions/deletion';
import type {Id} from '@ustapad/core/domain/fields';
import {useAccount} from '@ustapad/core/hooks/useSession';

import {useAction} from './useAction';

/** Shows `done` in the snackbar, with Undo. False if the record could not be deleted. */
export function useDeleteWithUndo(): (
  collection: Deletable,
  id: Id,
  done: string,
  remove?: () => Promise<void>,
) => Promise<boolean> {
  const {book} = useAccount();
  const {run} = useAction();
  return (collection, id, done, remove) =>
    run(remove ?? (() => deleteRecord(book, collection, id)), {
      done,
      undo: () => restoreRecord(book, collection, id),
    });
}
