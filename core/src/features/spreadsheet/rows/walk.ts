import type {OnProgress} from '../../../data/db/LocalDatabase';
import {createYielder, slicesOf} from '../../../data/scheduling';

const ROWS_PER_SLICE = 200;

/** Visits every item without holding up the screen. */
export type Walk = <T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
) => Promise<void>;

/** For work that walks its rows `passes` times. A short list neither pauses nor reports. */
export function createWalk(passes: number, onProgress?: OnProgress): Walk {
  const yieldIfSlow = createYielder();
  let passesDone = 0;
  return async (items, visit) => {
    let done = 0;
    for (const slice of slicesOf(items, ROWS_PER_SLICE)) {
      if (done > 0) {
        await yieldIfSlow();
        onProgress?.(passesDone + done / items.length, passes);
      }
      for (const item of slice) visit(item, done++);
    }
    passesDone += 1;
  };
}
