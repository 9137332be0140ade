import {useLayoutEffect, useRef} from 'react';
import {useLocation} from 'react-router';

/** React Router numbers the history's entries. */
function historyIndex(): number {
  return (window.history.state as {idx: number}).idx;
}

/**
 * With a dialog open, Back and Forward do what Escape does, and the page under it stays.
 * React Router's `useBlocker` needs its data router, which would slow every first load.
 */
export function useBackClosesDialog(): void {
  const location = useLocation();
  const shownIndex = useRef(0);
  useLayoutEffect(() => {
    shownIndex.current = historyIndex();
  }, [location]);

  // As a layout effect, this starts listening before the router above it does.
  useLayoutEffect(() => {
    function undoStep(event: PopStateEvent): void {
      const dialog = [...document.querySelectorAll('dialog[open]')].at(-1);
      if (!dialog || historyIndex() === shownIndex.current) return;
      event.stopImmediatePropagation();
      window.history.go(shownIndex.current - historyIndex());
      dialog.dispatchEvent(new Event('cancel'));
    }
    window.addEventListener('popstate', undoStep);
    return () => window.removeEventListener('popstate', undoStep);
  }, []);
}
