import {isLate} from '../ledger/dues';
import type {Due, Ledger} from '../ledger/ledger';
import type {Day} from '../records/fields';
import {READY_TEMPLATE_IDS, type MessageTemplate} from './templates';

/**
 * What a reminder asks to be paid: all that is late or, if nothing is, what
 * falls due next. The installment reminder looks at installments only.
 */
export function duesAskedFor(
  {id}: MessageTemplate,
  ledger: Ledger,
  today: Day,
): Due[] {
  const dues =
    id === READY_TEMPLATE_IDS.installment
      ? ledger.dues.filter(({source}) => source === 'installment')
      : ledger.dues;
  const late = dues.filter(due => isLate(due, today));
  return late.length > 0
    ? late
    : dues.filter(({dueDate}) => dueDate === dues[0]?.dueDate);
}
