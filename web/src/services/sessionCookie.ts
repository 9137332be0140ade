import {COOKIE_SESSION_HEADER} from '@ustapad/core/contract/auth';

// Only the server can clear the HttpOnly cookie, so a sign-out is remembered until it has.
const SIGN_OUT_PENDING = 'signOutPending';
const COOKIE_LOCK = 'cookie';
const REPLACES_COOKIE = /\/auth\/(login|register|google|logout)$/;
const RETRY_MS = 10_000;

export function rememberSignOut(): void {
  localStorage.setItem(SIGN_OUT_PENDING, 'yes');
}

/** Calls that replace the cookie take turns, so that a late sign-out cannot end a new session. */
export async function fetchWithCookie(
  url: string,
  init: RequestInit,
): Promise<Response> {
  return REPLACES_COOKIE.test(url)
    ? navigator.locks.request(COOKIE_LOCK, () => replaceCookie(url, init))
    : fetch(url, init);
}

export function finishSignOutWhenOnline(): void {
  const attempt = (): void =>
    void navigator.locks
      .request(COOKIE_LOCK, finishSignOut)
      .catch(() => undefined);
  window.addEventListener('online', attempt);
  setInterval(attempt, RETRY_MS);
  attempt();
}

async function finishSignOut(): Promise<void> {
  if (!navigator.onLine || !localStorage.getItem(SIGN_OUT_PENDING)) return;
  await replaceCookie('/auth/logout', {
    method: 'POST',
    headers: {[COOKIE_SESSION_HEADER]: '1'},
    signal: AbortSignal.timeout(RETRY_MS / 2),
  });
}

async function replaceCookie(
  url: string,
  init: RequestInit,
): Promise<Response> {
  const response = await fetch(url, init);
  if (response.ok) localStorage.removeItem(SIGN_OUT_PENDING);
  return response;
}
