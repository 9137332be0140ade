import type {KeyboardEvent} from 'react';

/** Each row has one link or button with this attribute. It opens the row. */
export const ROW_OPENER = '[data-opens-row]';

/**
 * For an element around a list and its search box: the arrow keys walk through
 * both, and Enter in the box opens the first row. Space on a row ticks its box.
 */
export function walkRows(event: KeyboardEvent<HTMLElement>): void {
  const stops = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(
      `[type=search], ${ROW_OPENER}`,
    ),
  ];
  const position = stops.findIndex(stop => stop === event.target);
  if (position < 0 || event.nativeEvent.isComposing) return;

  const tick = stops[position]
    ?.closest('tr')
    ?.querySelector<HTMLElement>('[data-selects-row]');
  if (event.key === ' ' && tick) tick.click();
  else if (event.key === 'ArrowDown') stops[position + 1]?.focus();
  else if (event.key === 'ArrowUp') stops[position - 1]?.focus();
  else if (event.key === 'Enter' && event.target instanceof HTMLInputElement)
    stops[position + 1]?.click();
  else return;
  event.preventDefault();
}
