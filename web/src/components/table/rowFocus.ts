import type {KeyboardEvent} from 'react';

/** Each row has one link, button or tick box with this attribute. A click on the row clicks it. */
export const ROW_OPENER = '[data-opens-row]';
const SEARCH_BOX = '[type=search]';

/**
 * For an element around a list and its search box: the arrow keys walk through
 * both, and Enter in the box opens the first row. Space on a row ticks its box.
 */
export function walkRows(event: KeyboardEvent<HTMLElement>): void {
  const stops = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(
      `${SEARCH_BOX}, ${ROW_OPENER}`,
    ),
  ];
  const position = stops.findIndex(stop => stop === event.target);
  const [previous, current, next] = [-1, 0, 1].map(by => stops[position + by]);
  if (!current || event.nativeEvent.isComposing) return;

  const tick = current
    .closest('tr')
    ?.querySelector<HTMLElement>('[data-selects-row]');
  if (event.key === ' ' && tick) tick.click();
  else if (event.key === 'ArrowDown') next?.focus();
  else if (event.key === 'ArrowUp') previous?.focus();
  else if (event.key === 'Enter' && current instanceof HTMLInputElement)
    (current.matches(SEARCH_BOX) ? next : current)?.click();
  else return;
  event.preventDefault();
}
