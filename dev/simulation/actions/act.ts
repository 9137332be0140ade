import {codeOf, type ErrorCode} from '@ustapad/core/data/AppError';

import type {Phone} from '../world/Phone';
import type {World} from '../world/World';
import * as customers from './customers';
import * as deletion from './deletion';
import * as entries from './entries';
import * as files from './files';
import * as plans from './plans';
import * as sessions from './sessions';
import * as setup from './setup';
import {User, type Action} from './User';
import * as visits from './visits';

const {signsIn, lendsPhone, takesPhoneBack, ...whileSignedIn} = sessions;

const EVERY_KIND: Action[] = [
  customers,
  entries,
  deletion,
  plans,
  setup,
  files,
  visits,
  whileSignedIn,
]
  .flatMap(module => Object.values<Action>(module))
  // Vitest and Node list a module's exports in different orders.
  .sort((a, b) => (a.name < b.name ? -1 : 1));

const ROUTINES: Action[][] = [
  EVERY_KIND,
  [customers.editsCustomer, customers.booksAppointment],
  [
    visits.addsRegularJob,
    visits.finishesVisit,
    visits.movesVisit,
    visits.reopensVisit,
  ],
  [setup.savesTemplate, setup.changesSettings],
  [
    entries.addsJobWithPhoto,
    entries.correctsJob,
    entries.changesJobsPhotos,
    entries.opensPhoto,
  ],
  [entries.addsPayment, entries.correctsPayment, entries.makesReceipt],
  [entries.addsPayment, plans.makesPlan, plans.changesPlanJobs],
  [
    entries.addsJob,
    entries.correctsJob,
    deletion.deletesRecord,
    deletion.deletesCustomerAndUndoes,
    deletion.settlesConflict,
  ],
  [
    entries.addsPayment,
    entries.makesReceipt,
    files.makesBackup,
    files.replacesWithBackup,
  ],
];

/** What a user may be told while things are going wrong. Anything else is a bug. */
const EXCUSES: ErrorCode[] = [
  'offline',
  'unavailable',
  'storage_failed',
  'unauthorized',
  'session_ended',
  'book_not_ready',
  'not_found',
];

/** Two thirds of a run follow one routine: phones rarely collide unless they do the same things. */
export function chooseHabits({timeline}: World): Action[] {
  const routine = timeline.random.pick(ROUTINES);
  return EVERY_KIND.flatMap(action => [
    action,
    timeline.random.pick(routine),
    timeline.random.pick(routine),
  ]);
}

/** Begins whatever the phone's user would do next, and does not wait for it. */
export function act(world: World, phone: Phone, habits: Action[]): void {
  const {timeline} = world;
  const isBookEmpty = phone.account?.db.state.getState().customers.length === 0;
  if (!phone.account && timeline.chance(15))
    attempt(world, phone, lendsPhone.name, () => lendsPhone(phone, world));
  else if (isBookEmpty && timeline.chance(70))
    begin(world, phone, customers.addsCustomer);
  else begin(world, phone, timeline.random.pick(habits));
}

/** Begins the action or, if the phone is not on its own account, a step towards that. */
export function begin(world: World, phone: Phone, action: Action): void {
  const {account} = phone;
  if (!account) attempt(world, phone, signsIn.name, () => signsIn(phone));
  else if (account.id !== phone.business.accountId)
    attempt(world, phone, takesPhoneBack.name, () => takesPhoneBack(phone));
  else
    attempt(world, phone, action.name, () =>
      action(new User(world, phone, account)),
    );
}

function attempt(
  {timeline}: World,
  phone: Phone,
  name: string,
  work: () => Promise<void>,
): void {
  if (phone.isBusy) return;
  phone.tell(name);
  void phone.occupy(() =>
    work().catch((error: Error) => {
      if (EXCUSES.includes(codeOf(error)))
        phone.tell(`${name} fails: ${codeOf(error)}`);
      else timeline.report(`${phone.name} ${name} threw ${error.stack}`);
    }),
  );
}
