export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order they were given. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

export function slicesOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

const LONGEST_STRETCH_MS = 30;

/** Long work awaits the result between slices, so that the screen can redraw. */
export function createBreather(): () => Promise<void> {
  let stretchStart = Date.now();
  return async () => {
    if (Date.now() - stretchStart < LONGEST_STRETCH_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    stretchStart = Date.now();
  };
}
