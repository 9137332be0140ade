import {useEffect} from 'react';

import {isRepeatClick} from '@components/ui/isRepeatClick';

/**
 * A click can remove a row or open a dialog, which puts something else under
 * the pointer. The second half of a double click never reaches that.
 */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    let firstClicked: Element | undefined;

    function check(event: MouseEvent): void {
      const target = event.target as Element;
      const clicked = target.closest('a, button, label') ?? target;
      if (!isRepeatClick(event)) firstClicked = clicked;
      if (clicked === firstClicked) return;
      event.preventDefault();
      event.stopPropagation();
    }

    const listening = new AbortController();
    const options = {capture: true, signal: listening.signal};
    // It is the press that would move the focus.
    window.addEventListener('mousedown', check, options);
    window.addEventListener('click', check, options);
    return () => listening.abort();
  }, []);
}
