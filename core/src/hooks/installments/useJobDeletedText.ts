import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Job} from '../../domain/records/records';
import {jobDeletionWarning} from '../../i18n/planWarnings';
import {useBook, useLedger} from '../useBook';
import {useFormat} from '../useFormat';

/** Words "Job deleted", with what becomes of the job's plan. Call it before deleting. */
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
    const warning = ledger && jobDeletionWarning(ledger, id, today, t, format);
    return warning ? `${deleted}. ${warning}` : deleted;
  }, [ledger, id, kind, today, t, format]);
}
