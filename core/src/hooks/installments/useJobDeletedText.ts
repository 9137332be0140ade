import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {writeOffCuts} from '../../domain/ledger/writeOffCuts';
import type {Job} from '../../domain/records/records';
import {jobDeletionWarning} from '../../i18n/planWarnings';
import {useBook, useLedger} from '../useBook';
import {useFormat} from '../useFormat';

/** Words "Job deleted", with what becomes of the job's write-off and plan. Call it before deleting. */
export function useJobDeletedText({
  id,
  customerId,
  kind,
}: Pick<Job, 'id' | 'customerId' | 'kind'>): () => string {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const ledger = useLedger(customerId);

  return useCallback(() => {
    const deleted = t(`jobs.deleted.${kind}`);
    if (!ledger) return deleted;
    const effects = [
      writeOffCuts(ledger, id, Infinity).size > 0 && t('jobs.writeOffDeleted'),
      jobDeletionWarning(ledger, id, today, t, format),
    ].filter(Boolean);
    return effects.length > 0 ? `${deleted}. ${effects.join(' ')}` : deleted;
  }, [ledger, id, kind, today, t, format]);
}
