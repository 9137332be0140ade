import {useCallback, useEffect, useState} from 'react';
import {useBeforeUnload} from 'react-router';

import {announceUnsavedForm} from '@services/unsavedForms';

export interface DiscardGuard {
  isAsking: boolean;
  /**
   * Closes at once if nothing was typed, and otherwise asks. Calling it again
   * dismisses the question.
   */
  askToClose(): void;
  keepEditing(): void;
  discard(): void;
}

/** Typed text is not thrown away without a question, by Escape, a reload or another tab's sign-out. */
export function useDiscardGuard(
  isDirty: boolean,
  close: () => void,
): DiscardGuard {
  const [askedFrom, setAskedFrom] = useState<Element | null>(null);
  useBeforeUnload(
    useCallback((event: Event) => isDirty && event.preventDefault(), [isDirty]),
  );
  useEffect(() => (isDirty ? announceUnsavedForm() : undefined), [isDirty]);

  function keepEditing(): void {
    if (askedFrom instanceof HTMLElement) askedFrom.focus();
    setAskedFrom(null);
  }

  function askToClose(): void {
    if (!isDirty) close();
    else if (askedFrom) keepEditing();
    else setAskedFrom(document.activeElement);
  }

  return {
    isAsking: askedFrom !== null,
    askToClose,
    keepEditing,
    discard: close,
  };
}
