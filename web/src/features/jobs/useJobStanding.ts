import type {Id} from '@ustapad/core/domain/fields';
import {jobStandings, type JobStanding} from '@ustapad/core/domain/jobStanding';
import type {Ledger} from '@ustapad/core/domain/ledger';
import type {Job} from '@ustapad/core/domain/records';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';

/** Worked out once for all of a customer's rows. A change, or a new day, gives a new ledger. */
const standings = new WeakMap<Ledger, Map<Id, JobStanding>>();
const GONE: JobStanding = {status: 'paid', open: 0};

export function useJobStanding({id, customerId}: Job): JobStanding {
  const today = useBook(book => book.today);
  const ledger = useLedger(customerId);
  if (!ledger) return GONE;
  if (!standings.has(ledger))
    standings.set(ledger, jobStandings(ledger, today));
  return standings.get(ledger)?.get(id) ?? GONE;
}
