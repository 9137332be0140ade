import {flushSync} from 'react-dom';

import {ignoreEnterUntilPause} from './ignoreEnterUntilPause';
import {replayKey} from './replayKey';

// Saving or opening a form can take a moment, and what is typed meanwhile is meant for the next form.
// Those keys wait here until that form is open.

const MODIFIERS = ['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock'];
/** With Ctrl, these save a form or change its text. */
const FORM_COMMAND = /^([avxyz]|Enter|Backspace|Delete|Home|End|Arrow.+)$/i;

let waiting: KeyboardEvent[] = [];
const holds = new Set<symbol>();

export function isModifier(key: string): boolean {
  return MODIFIERS.includes(key);
}

/** Such as F5 or Ctrl+T. Windows reports AltGr, which types a character, as Ctrl+Alt. */
function isForBrowser({key, ctrlKey, metaKey, altKey}: KeyboardEvent): boolean {
  const isCommand = (ctrlKey && !altKey) || metaKey;
  return isCommand ? !FORM_COMMAND.test(key) : /^F\d/.test(key);
}

function hold(event: KeyboardEvent): void {
  if (isModifier(event.key) || isForBrowser(event)) return;
  swallow(event);
  waiting.push(event);
}

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

/**
 * Holds `first`, if given, and every key until the result is called.
 * A click ends the wait, so that a slow server cannot lock the keyboard.
 */
export function holdKeys(first?: KeyboardEvent): () => void {
  const ours = Symbol();
  holds.add(ours);
  if (first) {
    swallow(first);
    // It may be a key that is being replayed, with others still behind it.
    waiting.unshift(first);
  }
  window.addEventListener('keydown', hold, {capture: true});
  window.addEventListener('pointerdown', dropKeys);
  return () => {
    if (holds.delete(ours)) typeWaitingKeys();
  };
}

/** If one of them starts another wait, the rest wait for that too. */
function typeWaitingKeys(): void {
  if (holds.size === 0) stopListening();
  while (holds.size === 0) {
    const event = waiting.shift();
    if (!event) return;
    // With one key missing, a later Enter would save something else than was typed.
    if (!flushSync(() => replayKey(event))) {
      waiting = [];
      ignoreEnterUntilPause();
    }
  }
}

export function dropKeys(): void {
  if (waiting.length > 0) ignoreEnterUntilPause();
  waiting = [];
  holds.clear();
  stopListening();
}

function stopListening(): void {
  window.removeEventListener('keydown', hold, {capture: true});
  window.removeEventListener('pointerdown', dropKeys);
}
