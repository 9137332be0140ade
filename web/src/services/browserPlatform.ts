import type {Tokens} from '@ustapad/core/contract/auth';
import type {
  Platform,
  TokenVault,
  Unsubscribe,
} from '@ustapad/core/data/platform';

import {browserLocale, browserName} from './browserInfo';
import {otherTabs} from './otherTabs';
import {createPhotoFiles} from './photoFiles';
import {createSessionCookie} from './sessionCookie';
import {storage} from './storage';

export function createBrowserPlatform(): Platform {
  return {
    apiUrl: window.location.origin,
    fetch: (url, init) => fetch(url, init),
    gzipBody: json =>
      new Response(
        new Blob([json]).stream().pipeThrough(new CompressionStream('gzip')),
      ).arrayBuffer(),
    storage,
    otherTabs,
    vault: createMemoryVault(),
    sessionCookie: createSessionCookie(),
    photoFiles: createPhotoFiles,
    deviceName: browserName(),
    locale: browserLocale(),
    newId: () => crypto.randomUUID(),
    now: () => Date.now(),
    watchOnline: listener =>
      watch(window, ['online', 'offline'], () => listener(navigator.onLine)),
    watchForeground: listener =>
      watch(document, ['visibilitychange'], () => listener(!document.hidden)),
    watchUncaughtErrors,
  };
}

function watchUncaughtErrors(
  listener: (error: unknown) => unknown,
): Unsubscribe {
  const watching = new AbortController();
  const options = {signal: watching.signal};
  window.addEventListener('error', event => listener(event.error), options);
  window.addEventListener(
    'unhandledrejection',
    event => listener(event.reason),
    options,
  );
  return () => watching.abort();
}

/** The access token is never stored. After a reload, the cookie gets a new one. */
function createMemoryVault(): TokenVault {
  let kept: Tokens | null = null;
  return {
    read: async () => kept,
    write: async tokens => void (kept = tokens),
    clear: async () => void (kept = null),
  };
}

function watch(
  target: EventTarget,
  events: string[],
  report: () => void,
): Unsubscribe {
  events.forEach(event => target.addEventListener(event, report));
  report();
  return () =>
    events.forEach(event => target.removeEventListener(event, report));
}
