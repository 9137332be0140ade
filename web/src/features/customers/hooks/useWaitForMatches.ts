import {useLayoutEffect, useRef, type KeyboardEvent} from 'react';

import {holdKeys} from '@components/dialogs/typeAhead';

interface Matches {
  isComplete: boolean;
  /** The first row will stay first, whatever else is found. */
  hasBest: boolean;
}

/** Props for a search box, or an element around it. A key that chooses a row waits until that row is certain. */
export function useWaitForMatches({isComplete, hasBest}: Matches): {
  onKeyDownCapture(event: KeyboardEvent): void;
} {
  const releaseKeys = useRef<() => void>(null);
  useLayoutEffect(() => {
    if (!isComplete) return () => queueMicrotask(() => releaseKeys.current?.());
  }, [isComplete]);

  function onKeyDownCapture(event: KeyboardEvent): void {
    const {key, target, nativeEvent} = event;
    if (isComplete || !(target as Element).matches('[type=search]')) return;
    if (key === 'ArrowDown' || (key === 'Enter' && !hasBest))
      releaseKeys.current = holdKeys(nativeEvent);
  }
  return {onKeyDownCapture};
}
