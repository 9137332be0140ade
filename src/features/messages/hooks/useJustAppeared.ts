import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 500;

/** True while a tap could still be the second half of a double tap on what was there before. */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justAppeared;
}
