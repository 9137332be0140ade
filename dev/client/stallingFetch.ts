import type {Platform} from '@ustapad/core/data/platform';

export interface StallingFetch extends Pick<Platform, 'fetch'> {
  /** Requests that match, such as `GET /sync`, get no answer until they are aborted. */
  pattern: RegExp | null;
  stalled: number;
}

/** A connection that swallows some requests, as a dying signal does. */
export function createStallingFetch(): StallingFetch {
  const connection: StallingFetch = {
    pattern: null,
    stalled: 0,
    fetch(url, init) {
      const path = url.replace(/^\w+:\/\/[^/]+/, '');
      if (!connection.pattern?.test(`${init.method} ${path}`))
        return fetch(url, init);
      connection.stalled += 1;
      return new Promise((_resolve, reject) =>
        init.signal?.addEventListener('abort', reject),
      );
    },
  };
  return connection;
}
