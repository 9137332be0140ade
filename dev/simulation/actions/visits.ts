import {moveVisits} from '@ustapad/core/data/actions/visits/arrangeVisits';
import {
  closeVisit,
  finishVisit,
  reopenVisit,
} from '@ustapad/core/data/actions/visits/closeVisit';
import {saveRegularJob} from '@ustapad/core/data/actions/visits/regularJobs';
import {idForVisit} from '@ustapad/core/data/actions/visits/visitIds';
import type {Visit} from '@ustapad/core/domain/visits/openVisits';

import type {User} from './User';

function chooseVisit(user: User): Visit | undefined {
  const job = user.choose('regularJobs');
  const ledger = job && user.db.state.getState().ledgers.get(job.customerId);
  return ledger?.visits.find(visit => visit.regularJobId === job?.id);
}

export async function addsRegularJob(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const id = user.random.id();
  const fields = {
    customerId: customer.id,
    description: user.newText(),
    price: user.newAmount(),
    every: 4,
    unit: 'weeks',
    time: null,
    note: null,
    status: 'active',
  } as const;
  await saveRegularJob(user.db, id, {...fields, nextDay: user.someDay()});
  user.wasToldSaved('regularJobs', id, fields);
}

export async function finishesVisit(user: User): Promise<void> {
  const visit = chooseVisit(user);
  if (!visit) return;
  await finishVisit(user.db, visit, visit.day, {
    price: user.newAmount(),
    method: user.random.pick(['cash', undefined]),
  });
  user.wasToldSaved('closedVisits', idForVisit(visit, 'closedVisits'), {
    isDeleted: false,
  });
}

export async function skipsVisit(user: User): Promise<void> {
  const visit = chooseVisit(user);
  if (visit) await closeVisit(user.db, visit, visit.day);
}

export async function movesVisit(user: User): Promise<void> {
  const visit = chooseVisit(user);
  if (visit) await moveVisits(user.db, [{...visit, day: user.someDay()}]);
}

export async function reopensVisit(user: User): Promise<void> {
  const closed = user.choose('closedVisits');
  if (closed) await reopenVisit(user.db, {...closed, price: null, note: null});
}
