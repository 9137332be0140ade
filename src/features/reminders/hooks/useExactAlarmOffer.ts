import {useQuery} from '@tanstack/react-query';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {nextVisit} from '@ustapad/core/domain/visits/openVisits';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState} from 'react';

import {useNotificationAccess} from '@/hooks/useNotificationAccess';
import {useServices} from '@/providers/ServicesProvider';

const OFFERED_KEY = 'offeredExactAlarms';

interface ExactAlarmOffer {
  isOpen: boolean;
  /** It does not open again on this phone. */
  close: () => Promise<void>;
}

function hasVisitAhead({standings, today}: Book): boolean {
  return [...standings.values()].some(standing => nextVisit(standing, today));
}

/** Opens with the first visit, if its reminder might come late. */
export function useExactAlarmOffer(): ExactAlarmOffer {
  const {storage} = useServices().platform;
  const access = useNotificationAccess();
  const [isClosed, setIsClosed] = useState(false);
  const {data: isFirstTime = false} = useQuery({
    queryKey: [OFFERED_KEY],
    queryFn: async () => (await storage.getMany([OFFERED_KEY]))[0] === null,
  });
  const mayBeLate = access?.permission === 'granted' && !access.canBeExact;
  const isOpen = useBook(
    book => isFirstTime && !isClosed && mayBeLate && hasVisitAhead(book),
  );

  function close(): Promise<void> {
    setIsClosed(true);
    return storage.setMany(new Map([[OFFERED_KEY, 'true']]));
  }

  return {isOpen, close};
}
