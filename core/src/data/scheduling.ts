export function slicesOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

type Scheduler = (resume: () => void) => void;

let schedule: Scheduler = resume => setTimeout(resume, 0);

/** For a device whose timers can stop. Its entry says, once, what resumes long work instead. */
export function resumeLongWorkWith(scheduler: Scheduler): void {
  schedule = scheduler;
}

/** Resolves once the screen has had a chance to redraw. */
export function letScreenRedraw(): Promise<void> {
  return new Promise(resolve => schedule(() => resolve()));
}

const LONGEST_STRETCH_MS = 30;

/** Long work awaits the result between slices, so that the screen can redraw. */
export function createYielder(): () => Promise<void> {
  let stretchStart = Date.now();
  return async () => {
    if (Date.now() - stretchStart < LONGEST_STRETCH_MS) return;
    await letScreenRedraw();
    stretchStart = Date.now();
  };
}

const ITEMS_PER_SLICE = 200;

/** Visits any number of items without holding up the screen. */
export async function forEachInSlices<T>(
  items: readonly T[],
  visit: (item: T) => void,
): Promise<void> {
  const yieldIfSlow = createYielder();
  for (const slice of slicesOf(items, ITEMS_PER_SLICE)) {
    await yieldIfSlow();
    for (const item of slice) visit(item);
  }
}
