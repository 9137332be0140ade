import {useCallback, useState} from 'react';
import {useBeforeUnload} from 'react-router';

interface DiscardGuard {
  isAsking: boolean;
  /**
   * Closes at once if nothing was typed, and otherwise asks. Calling it again
   * dismisses the question.
   */
  askToClose(): void;
  keepEditing(): void;
}

/** Typed text is not thrown away without a question, by Escape or by a reload. */
export function useDiscardGuard(
  isDirty: boolean,
  close: () => void,
): DiscardGuard {
  const [askedFrom, setAskedFrom] = useState<Element | null>(null);
  useBeforeUnload(
    useCallback((event: Event) => isDirty && event.preventDefault(), [isDirty]),
  );

  function keepEditing(): void {
    if (askedFrom instanceof HTMLElement) askedFrom.focus();
    setAskedFrom(null);
  }

  function askToClose(): void {
    if (!isDirty) close();
    else if (askedFrom) keepEditing();
    else setAskedFrom(document.activeElement);
  }

  return {isAsking: askedFrom !== null, askToClose, keepEditing};
}
