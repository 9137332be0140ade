import {useTranslation} from 'react-i18next';

import {skippedByReason, type BulkRun} from '../../domain/messages/bulkSend';
import {useBook} from '../useBook';
import {useFormat} from '../useFormat';

const MOST_NAMES = 3;

interface SkippedGroup {
  reason: string;
  names: string;
  count: string;
}

/** Whom a bulk message skipped and why, worded for its summary. */
export function useSkippedGroups(run: BulkRun): SkippedGroup[] {
  const {t} = useTranslation();
  const format = useFormat();
  const customers = useBook(book => book.records.customers);
  return skippedByReason(run).map(({reason, customerIds}) => {
    const names = customerIds
      .slice(0, MOST_NAMES)
      .flatMap(id => customers.get(id)?.name ?? [])
      .join(', ');
    const unnamed = customerIds.length - MOST_NAMES;
    return {
      reason: t(`messages.skipReasons.${reason}`),
      names:
        unnamed > 0
          ? t('messages.bulk.andMore', {names, count: unnamed})
          : names,
      count: format.count(customerIds.length),
    };
  });
}
