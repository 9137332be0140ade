import {useLayoutEffect} from 'react';

import {holdKeys} from './typeAhead';

/** What is typed while this is mounted goes to whatever takes its place. */
export function HeldKeys(): null {
  useLayoutEffect(() => {
    const releaseKeys = holdKeys();
    // React must finish this redraw before the keys start others.
    return () => queueMicrotask(releaseKeys);
  }, []);
  return null;
}
