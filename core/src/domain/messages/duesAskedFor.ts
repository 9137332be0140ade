import {isLate} from '../ledger/dues';
import type {Due, Ledger} from '../ledger/ledger';
import type {Day} from '../records/fields';
import {placeholdersIn} from './placeholders';
import {READY_TEMPLATE_IDS, type MessageTemplate} from './templates';

/**
 * What a reminder asks to be paid: all that is due by today or, if nothing is,
 * what falls due next. The installment reminder looks at installments only, and
 * a template that names the overdue amount at what is late.
 */
export function duesAskedFor(
  {id, body}: MessageTemplate,
  ledger: Ledger,
  today: Day,
): Due[] {
  const dues =
    id === READY_TEMPLATE_IDS.installment
      ? ledger.dues.filter(({source}) => source === 'installment')
      : ledger.dues;
  const late = dues.filter(due => isLate(due, today));
  if (late.length > 0 && placeholdersIn(body).includes('overdueAmount'))
    return late;
  const dueByToday = dues.filter(({dueDate}) => dueDate && dueDate <= today);
  return dueByToday.length > 0
    ? dueByToday
    : dues.filter(({dueDate}) => dueDate === dues[0]?.dueDate);
}
