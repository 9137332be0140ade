import {matchReason} from '../domain/customers/matchReason';
import type {Standing} from '../domain/ledger/standing';
import type {Translate} from './i18n';

/** A row's line such as "Job: Gutters". Null with no search, or when the name shows why. */
export function describeMatch(
  standing: Standing,
  search: string,
  t: Translate,
): string | null {
  const reason = search ? matchReason(standing, search) : null;
  return (
    reason && t(`customers.matchedIn.${reason.field}`, {text: reason.text})
  );
}
