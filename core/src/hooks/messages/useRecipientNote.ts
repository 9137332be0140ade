import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {reach} from '../../domain/messages/reach';
import type {Id} from '../../domain/records/fields';
import {useBook} from '../useBook';
import {useLastReminded} from './useLastReminded';

/** Why a bulk message would skip the customer or, if it would not, when they were last reminded. */
export function useRecipientNote(customerId: Id): string {
  const {t} = useTranslation();
  const book = useBook(whole => whole);
  const reached = useMemo(() => reach(customerId, book), [customerId, book]);
  const lastReminded = useLastReminded(
    book.ledgers.get(customerId)?.lastRemindedAt,
  );
  return 'reason' in reached
    ? t(`messages.skipReasons.${reached.reason}`)
    : lastReminded;
}
