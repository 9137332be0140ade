import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar, type SnackText} from '@/providers/SnackbarProvider';

interface Outcome<Result> {
  done?: SnackText;
  /** Offered beside the `done` message. */
  undo?: (result: Result) => Promise<unknown>;
  /** Said on failure, in place of the error's own sentence. */
  failed?: string;
}

interface ActionRunner {
  /** True if the action succeeded. Never rejects, and ignores a second tap. */
  run: <Result>(
    action: () => Promise<Result>,
    outcome?: Outcome<Result>,
  ) => Promise<boolean>;
  isRunning: boolean;
}

/** Runs something outside a form, and reports how it went in the snackbar. */
export function useAction(): ActionRunner {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const errorText = useErrorText();
  const {recordFailure} = useDiagnostics();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, since a double tap comes before the next render.
  const isLocked = useRef(false);

  const attempt: ActionRunner['run'] = async (
    action,
    {done, undo, failed} = {},
  ) => {
    try {
      const result = await action();
      const about = typeof done === 'object' ? done.about : undefined;
      const undone = {message: t('common.undone'), about};
      const undoAction = undo && {
        label: t('common.undo'),
        onPress: () => void attempt(() => undo(result), {done: undone}),
      };
      if (done) snackbar.show(done, undoAction);
      return true;
    } catch (error) {
      recordFailure(error);
      snackbar.show(failed ?? errorText(error));
      return false;
    }
  };

  const run: ActionRunner['run'] = async (action, outcome) => {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    const succeeded = await attempt(action, outcome);
    isLocked.current = false;
    setIsRunning(false);
    return succeeded;
  };

  return {run, isRunning};
}
