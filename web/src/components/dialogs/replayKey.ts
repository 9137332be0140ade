const TAB_STOPS =
  ':is(a[href], button, input, select, textarea):not(:disabled, [tabindex="-1"], [type=radio]:not(:checked))';
const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/**
 * Presses a key again, where the focus is now. A browser runs the page's handlers
 * for such a key but types nothing, so that part is done here. False if it cannot be.
 */
export function replayKey(event: KeyboardEvent): boolean {
  const {key, shiftKey, ctrlKey, metaKey, altKey} = event;
  const target = document.activeElement;
  if (!(target instanceof HTMLElement)) return false;
  const isHandled = !target.dispatchEvent(new KeyboardEvent('keydown', event));
  if (isHandled) return true;

  if ((ctrlKey && !altKey) || metaKey) return false;
  if (key === 'Enter') return pressEnter(target);
  // No script can reach the parts of a date or a time.
  if (target.matches('[type=date], [type=time]')) return false;
  if (key === 'Tab') return moveFocus(target, shiftKey ? -1 : 1);
  const step = ARROW_STEPS[key];
  if (step) return moveChoice(target, step);
  if (!target.matches(':read-write')) return false;
  if (key === 'Backspace') return document.execCommand('delete');
  return key.length === 1 && document.execCommand('insertText', false, key);
}

function pressEnter(target: HTMLElement): boolean {
  if (target instanceof HTMLTextAreaElement)
    return document.execCommand('insertLineBreak');
  if (target instanceof HTMLInputElement) target.form?.requestSubmit();
  else target.click();
  return true;
}

function moveFocus(from: HTMLElement, step: number): boolean {
  const area = from.closest('dialog') ?? document.body;
  const stops = [...area.querySelectorAll<HTMLElement>(TAB_STOPS)].filter(
    stop => stop.getClientRects().length > 0,
  );
  const next: HTMLElement | undefined = stops[stops.indexOf(from) + step];
  next?.focus();
  if (next instanceof HTMLInputElement) next.select();
  return next !== undefined;
}

function moveChoice(from: HTMLElement, step: number): boolean {
  if (!(from instanceof HTMLInputElement) || from.type !== 'radio')
    return false;
  const choices = [...document.getElementsByName(from.name)];
  const next = choices.at((choices.indexOf(from) + step) % choices.length);
  next?.focus();
  next?.click();
  return true;
}
