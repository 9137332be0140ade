import type {MouseEvent} from 'react';

/** The second half of a double click, which may land on the next customer's button. */
export function isRepeatClick(event: MouseEvent): boolean {
  return event.detail > 1;
}
