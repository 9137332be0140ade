import type {Ledger} from '../ledger/ledger';
import type {Day} from '../records/fields';
import type {Job} from '../records/records';
import {addDays} from '../values/days';
import {newestFirst} from '../values/order';
import {nextVisit} from '../visits/openVisits';
import {
  isReminder,
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from './templates';

/** A write-off or an opening credit is not a payment to thank anyone for. */
export function hasEverPaid({payments}: Ledger): boolean {
  return payments.some(({kind}) => kind === 'payment');
}

/** The latest work that is done, which leaves out a job dated ahead. */
export function lastJobOf({jobs}: Ledger, today: Day): Job | undefined {
  return jobs
    .filter(({kind, date}) => kind === 'work' && date <= today)
    .sort(newestFirst)[0];
}

/** The templates to offer for one customer. */
export function templatesFor(
  templates: readonly MessageTemplate[],
  ledger: Ledger,
): MessageTemplate[] {
  return templates.filter(
    ({id}) => id !== READY_TEMPLATE_IDS.thanks || hasEverPaid(ledger),
  );
}

/** The template that suits the customer best, if any does. */
export function suggestTemplate(
  templates: readonly MessageTemplate[],
  ledger: Ledger,
  today: Day,
): MessageTemplate | undefined {
  const isTomorrow = nextVisit(ledger, today)?.day === addDays(today, 1);
  const owes = ledger.balance > 0;
  const bestFirst = [
    ledger.overdue > 0 && READY_TEMPLATE_IDS.overdue,
    isTomorrow && READY_TEMPLATE_IDS.comingTomorrow,
    ledger.dues[0]?.source === 'installment' && READY_TEMPLATE_IDS.installment,
    lastJobOf(ledger, today)?.date === today && READY_TEMPLATE_IDS.jobDone,
    owes && READY_TEMPLATE_IDS.gentle,
    !owes && hasEverPaid(ledger) && READY_TEMPLATE_IDS.thanks,
  ];
  const [ready] = bestFirst.flatMap(suited =>
    templates.filter(({id}) => id === suited),
  );
  return ready ?? (owes ? templates.find(isReminder) : undefined);
}
