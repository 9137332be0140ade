import {matchReason} from '../domain/customers/matchReason';
import type {Ledger} from '../domain/ledger/ledger';
import type {Translate} from './i18n';

/** A row's line such as "Job: Gutters". Null with no search, or when the name shows why. */
export function describeMatch(
  ledger: Ledger,
  search: string,
  t: Translate,
): string | null {
  const reason = search ? matchReason(ledger, search) : null;
  return (
    reason && t(`customers.matchedIn.${reason.field}`, {text: reason.text})
  );
}
