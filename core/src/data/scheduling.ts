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

/** Resolves once the screen has had a chance to redraw. */
export function letScreenRedraw(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

const LONGEST_STRETCH_MS = 30;

/** Long work awaits the result between slices, so that the screen can redraw. */
export function createBreather(): () => Promise<void> {
  let stretchStart = Date.now();
  return async () => {
    if (Date.now() - stretchStart < LONGEST_STRETCH_MS) return;
    await letScreenRedraw();
    stretchStart = Date.now();
  };
}
