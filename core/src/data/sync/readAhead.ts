import type {PullReply} from '../../contract/sync';

type Place = Pick<PullReply, 'cursor' | 'epoch'>;

/**
 * Returns a function that gets the page after a given one. It also asks for the
 * page after that, and uses it only if the server foresaw rightly where it begins.
 */
export function createReadAhead<Page extends PullReply>(
  fetch: (from: Place) => Promise<Page>,
): (previous: Page) => Promise<Page> {
  let early: {cursor: number; page: Promise<Page>} | null = null;
  return ({cursor, nextCursor, epoch}) => {
    const next = early?.cursor === cursor ? early.page : fetch({cursor, epoch});
    early = nextCursor
      ? {cursor: nextCursor, page: fetch({cursor: nextCursor, epoch})}
      : null;
    // Its failure counts only if its turn comes.
    early?.page.catch(() => undefined);
    return next;
  };
}
