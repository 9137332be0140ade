import {
  deleteRecord,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import type {Restorable} from '@ustapad/core/domain/records/collections';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import {useAccount} from '@ustapad/core/hooks/useSession';

import {showToast} from '@/store/toast.store';
import {useAction} from './useAction';

/** Deletes a record, and offers to undo that. */
export function useDelete(): (
  collection: Restorable,
  id: Id,
  message: string,
) => void {
  const {db} = useAccount();
  const run = useAction();
  const resultText = useResultText();
  return (collection, id, message) =>
    run(async () => {
      await deleteRecord(db, collection, id);
      showToast({
        ...resultText(message, collection, id),
        undo: () => restoreRecord(db, collection, id),
      });
    });
}
