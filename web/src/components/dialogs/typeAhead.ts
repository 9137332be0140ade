import {flushSync} from 'react-dom';

import {replayKey} from './replayKey';

// Saving takes a moment, and what is typed meanwhile is meant for the next form.
// Those keys wait here until that form is open.

const MODIFIERS = ['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock'];

let waiting: KeyboardEvent[] = [];
let isHolding = false;

export function isModifier(key: string): boolean {
  return MODIFIERS.includes(key);
}

/** Such as F5 or Ctrl+T. Windows reports AltGr, which types a character, as Ctrl+Alt. */
function isForBrowser({key, ctrlKey, metaKey, altKey}: KeyboardEvent): boolean {
  const isCommand = (ctrlKey && !altKey) || metaKey;
  return isCommand ? key !== 'Enter' && key !== 'z' : /^F\d/.test(key);
}

function hold(event: KeyboardEvent): void {
  if (isModifier(event.key) || isForBrowser(event)) return;
  event.preventDefault();
  event.stopPropagation();
  waiting.push(event);
}

/** A click ends the wait, so that a slow server cannot lock the keyboard. */
export function holdKeys(): void {
  isHolding = true;
  window.addEventListener('keydown', hold, {capture: true});
  window.addEventListener('pointerdown', dropKeys);
}

/** Types the waiting keys. If one of them starts another save, the rest wait for that too. */
export function releaseKeys(): void {
  isHolding = false;
  window.removeEventListener('keydown', hold, {capture: true});
  window.removeEventListener('pointerdown', dropKeys);
  while (!isHolding) {
    const event = waiting.shift();
    if (!event) return;
    // With one key missing, a later Enter would save something else than was typed.
    if (!flushSync(() => replayKey(event))) waiting = [];
  }
}

export function dropKeys(): void {
  waiting = [];
  releaseKeys();
}
