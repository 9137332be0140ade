/** Longer than the gap in a double press, and shorter than it takes to read a name and an amount. */
export const GLANCE_MS = 500;

let lastKeyAt = 0;

/** For when typed keys were lost: someone who types on without a look would save 250 for 1250. */
export function ignoreEnterUntilPause(): void {
  lastKeyAt = performance.now();
  window.addEventListener('keydown', checkKey, {capture: true});
}

function checkKey(event: KeyboardEvent): void {
  const hasPaused = event.timeStamp - lastKeyAt >= GLANCE_MS;
  lastKeyAt = Math.max(lastKeyAt, event.timeStamp);
  if (hasPaused) {
    window.removeEventListener('keydown', checkKey, {capture: true});
  } else if (event.key === 'Enter') {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
