import {useEffect, useRef, type KeyboardEvent} from 'react';

import {GLANCE_MS} from './ignoreEnterUntilPause';
import {isModifier} from './typeAhead';

interface EnterGuard {
  onKeyDownCapture(event: KeyboardEvent): void;
  onInputCapture(): void;
}

/**
 * Keeps a doubled or held Enter from accepting what a dialog suggests. Until
 * something is typed, Enter counts only after a pause with the dialog on screen.
 */
export function useEnterGuard(isAlreadyTyped = false): EnterGuard {
  const hasTyped = useRef(isAlreadyTyped);
  const pausedSince = useRef(Infinity);

  useEffect(() => {
    const firstFrame = requestAnimationFrame(() => {
      pausedSince.current = performance.now();
    });
    return () => cancelAnimationFrame(firstFrame);
  }, []);

  function noteTyping(): void {
    hasTyped.current = true;
  }

  function checkKey(event: KeyboardEvent): void {
    if (isModifier(event.key)) return;
    if (event.key !== 'Enter') return noteTyping();
    const hasLooked = event.timeStamp - pausedSince.current >= GLANCE_MS;
    if (!event.repeat && (hasTyped.current || hasLooked)) return;
    event.preventDefault();
    event.stopPropagation();
    pausedSince.current = Math.max(pausedSince.current, event.timeStamp);
  }

  return {onKeyDownCapture: checkKey, onInputCapture: noteTyping};
}
