import {useEffect, useEffectEvent} from 'react';

const TAKES_KEYS =
  'dialog[open], :is(input:not([data-selects-row]), textarea, select):focus';

/** Such as "j" or "ctrl+z". A Mac's Command key counts as Ctrl. */
function shortcutOf({key, ctrlKey, metaKey, altKey}: KeyboardEvent): string {
  return `${ctrlKey || metaKey ? 'ctrl+' : ''}${altKey ? 'alt+' : ''}${key}`.toLowerCase();
}

/** The shortcut is ignored while the user is typing or a dialog is open. */
export function useShortcut(
  shortcut: string,
  run: (() => void) | undefined,
): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!run || shortcutOf(event) !== shortcut) return;
    if (document.querySelector(TAKES_KEYS)) return;
    event.preventDefault();
    run();
  });

  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}
