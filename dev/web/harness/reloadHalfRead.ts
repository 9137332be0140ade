import type {Tab} from './Tab';

/** Runs in the page. Once the summaries have been read, the book's lock is withheld until `readOn()`. */
function pauseAfterSummaries(): void {
  const paused = new Promise(readOn => Object.assign(window, {readOn}));
  let hasSummaries = false;
  // The panel opens after one more turn, which looks for an unfinished restore.
  let freeTurns = 1;

  const {getAll} = IDBObjectStore.prototype;
  IDBObjectStore.prototype.getAll = function (rows: IDBKeyRange) {
    hasSummaries ||= /\/cache\/\d+\//.test(String(rows.lower));
    return getAll.call(this, rows);
  };

  const request = navigator.locks.request.bind(navigator.locks);
  Object.assign(navigator.locks, {
    async request(...call: Parameters<typeof request>) {
      const isForBook = call[0].endsWith('/');
      if (isForBook && hasSummaries && freeTurns-- <= 0) await paused;
      return request(...call);
    },
  });
}

/** Resolves once no tab is reading or writing the book, so that its summaries are stored. */
export async function whenBookIsIdle({page}: Tab): Promise<void> {
  await page.evaluate(async () => {
    for (let quietTurns = 0; quietTurns < 5; quietTurns++) {
      await new Promise(resolve => setTimeout(resolve, 20));
      const {held = []} = await navigator.locks.query();
      if (held.some(({name}) => name?.endsWith('/'))) quietTurns = 0;
    }
  });
}

/** Opens the address with the list of customers read, and none of their entries. The result reads the rest. */
export async function reloadHalfRead(
  tab: Tab,
  path: string,
): Promise<() => Promise<void>> {
  await whenBookIsIdle(tab);
  await tab.page.addInitScript(pauseAfterSummaries);
  await tab.page.goto(path);
  await tab.page.getByRole('banner').waitFor();
  return () => tab.page.evaluate('readOn()');
}
