import {useEffect} from 'react';
import {NavigationType, useBlocker, type BlockerFunction} from 'react-router';

function frontDialog(): Element | undefined {
  return [...document.querySelectorAll('dialog[open]')].at(-1);
}

const isBackUnderDialog: BlockerFunction = ({historyAction}) =>
  historyAction === NavigationType.Pop && frontDialog() !== undefined;

/** With a dialog open, Back and Forward do what Escape does, and the page under it stays. */
export function useBackClosesDialog(): void {
  const blocker = useBlocker(isBackUnderDialog);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    blocker.reset();
    frontDialog()?.dispatchEvent(new Event('cancel'));
  }, [blocker]);
}
