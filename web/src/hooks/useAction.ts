import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';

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
