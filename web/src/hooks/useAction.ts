import {useResultText} from '@ustapad/core/hooks/useResultText';
import {
  deleteRecord,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import type {Restorable} from '@ustapad/core/domain/records/collections';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useAccount} from '@ustapad/core/hooks/useSession';

import {showToast} from '@/store/toast.store';

/** Runs an action that has no form, and says so if it fails. */
export function useAction(): (action: () => Promise<unknown>) => void {
  const errorText = useErrorText();
  const {recordFailure} = useDiagnostics();
  return action =>
    void action().catch((error: unknown) => {
      recordFailure(error);
      showToast({message: errorText(error), isError: true});
    });
}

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
