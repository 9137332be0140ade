import type {ResultText} from '@ustapad/core/hooks/useResultText';
import {
  deleteRecord,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import type {Restorable} from '@ustapad/core/domain/records/collections';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useAccount} from '@ustapad/core/hooks/useSession';

import {useAction} from './useAction';

/** Shows `done` in the snackbar, with Undo. False if the record could not be deleted. */
export function useDeleteWithUndo(): (
  collection: Restorable,
  id: Id,
  done: ResultText,
  remove?: () => Promise<void>,
) => Promise<boolean> {
  const {db} = useAccount();
  const {run} = useAction();
  return (collection, id, done, remove) =>
    run(remove ?? (() => deleteRecord(db, collection, id)), {
      done,
      undo: () => restoreRecord(db, collection, id),
    });
}
