import {COOKIE_SESSION_HEADER} from '@ustapad/core/contract/auth';
import type {SessionCookie} from '@ustapad/core/data/platform';

/** Set in `localStorage` from a sign-out until the server has cleared the cookie. */
const SIGN_OUT_PENDING = 'signOutPending';
/** Held by any tab that changes the cookie, so that a late sign-out cannot end a new session. */
const COOKIE_LOCK = 'cookie';
const RETRY_MS = 10_000;

/** Also finishes a sign-out that was made offline, in this visit or an earlier one. */
export function createSessionCookie(): SessionCookie {
  window.addEventListener('online', retrySignOut);
  setInterval(retrySignOut, RETRY_MS);
  retrySignOut();

  return {
    replace: async request =>
      navigator.locks.request(COOKIE_LOCK, async () => {
        const reply = await request();
        localStorage.removeItem(SIGN_OUT_PENDING);
        return reply;
      }),
    clearWhenOnline: () => localStorage.setItem(SIGN_OUT_PENDING, 'yes'),
  };
}

function retrySignOut(): void {
  navigator.locks
    .request(COOKIE_LOCK, sendPendingSignOut)
    // It stays pending, for the next try.
    .catch(() => undefined);
}

async function sendPendingSignOut(): Promise<void> {
  if (!navigator.onLine || !localStorage.getItem(SIGN_OUT_PENDING)) return;
  const response = await fetch('/auth/logout', {
    method: 'POST',
    headers: {[COOKIE_SESSION_HEADER]: '1'},
    signal: AbortSignal.timeout(RETRY_MS / 2),
  });
  if (response.ok) localStorage.removeItem(SIGN_OUT_PENDING);
}
