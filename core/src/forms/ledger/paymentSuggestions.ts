import {firstUnpaidInstallment} from '../../domain/installments/planProgress';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Day, Money} from '../../domain/records/fields';
import type {Payment} from '../../domain/records/records';

/** Money under a plan is for its next installment, unless a job falls due before that. */
export function defaultLink(
  ledger: Ledger,
  kind: Payment['kind'],
  today: Day,
): string {
  const installment =
    kind === 'payment' && firstUnpaidInstallment(ledger, today);
  if (!installment) return '';
  const [earliest] = ledger.dues;
  return earliest?.source === 'job' ? earliest.id : installment.id;
}

/** Of the debts with exactly that much left: a job of that day, or else the most urgent. */
export function linkForAmount(
  {dues, jobs}: Ledger,
  {amount, date}: Pick<Payment, 'amount' | 'date'>,
): string | undefined {
  const matching = dues.filter(due => due.amount === amount);
  const ofThatDay = new Set(
    jobs
      .filter(job => job.kind === 'work' && job.date === date)
      .map(job => job.id),
  );
  return (matching.find(due => ofThatDay.has(due.id)) ?? matching[0])?.id;
}

/** What is owed on the link, or else the whole balance. */
export function suggestedAmount(
  ledger: Ledger | undefined,
  linkId: string,
): Money {
  if (!ledger) return 0;
  return ledger.dues.find(due => due.id === linkId)?.amount ?? ledger.balance;
}
