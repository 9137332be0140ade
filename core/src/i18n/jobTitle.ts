import {LANGUAGES, type Job} from '../domain/records/records';
import {translatorFor, type Translate} from './i18n';

/** What the first release stored for an opening balance in Turkish. */
const FORMER_OPENING = 'Devir';

/**
 * A job's description. The app stores its own for an opening balance or a refund
 * in the language of that day, so one that was never changed is worded afresh.
 */
export function jobTitle(
  {kind, description}: Pick<Job, 'kind' | 'description'>,
  t: Translate,
): string {
  if (kind === 'work') return description;
  const key = `terms.jobKind.${kind}` as const;
  const isReadyMade =
    description === FORMER_OPENING ||
    LANGUAGES.some(language => translatorFor(language)(key) === description);
  return isReadyMade ? t(key) : description;
}
