import type {OpenAccount} from '@ustapad/core/data/session/openAccount';

// The browser's history outlives a sign-out, so an address holds only the id of
// a search. The text stays in memory, for as long as the account is open.
const searches = new WeakMap<OpenAccount, Map<string, string>>();

export function rememberSearch(account: OpenAccount, text: string): string {
  const id = crypto.randomUUID().slice(0, 8);
  const byId = searches.get(account) ?? new Map<string, string>();
  searches.set(account, byId.set(id, text));
  return id;
}

export function recallSearch(account: OpenAccount, id: string | null): string {
  return searches.get(account)?.get(id ?? '') ?? '';
}
