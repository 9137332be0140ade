// Every tab can see a lock, and the browser lets it go when its tab closes or crashes.
const LOCK = 'ustapad-unsaved-form';

/** Shows all tabs that a form holds typed text, until the returned function is called. */
export function announceUnsavedForm(): () => void {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  void navigator.locks.request(LOCK, {mode: 'shared'}, () => released);
  return () => release();
}

export async function hasUnsavedForm(): Promise<boolean> {
  const {held = []} = await navigator.locks.query();
  return held.some(({name}) => name === LOCK);
}
