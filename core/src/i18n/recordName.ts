import type {RecordsById} from '../domain/ledger/book';
import type {Restorable} from '../domain/records/collections';
import type {Id, Money} from '../domain/records/fields';
import type {Change} from '../domain/records/records';
import type {Formatter} from './format';

export type Nameable = Restorable | 'installmentPlans';

/** Such as "₺500.00 · Ayşe Çelik · Boiler". The amount is first, since a long line is cut short. */
export function recordName(
  {collection, record}: Change<Nameable>,
  {customers}: RecordsById,
  format: Formatter,
): string {
  const entry = (amount: Money, customerId: Id, work = ''): string =>
    [format.money(amount), customers.get(customerId)?.name, work]
      .filter(Boolean)
      .join(' · ');

  switch (collection) {
    case 'jobs':
      return entry(
        record.amount,
        record.customerId,
        record.kind === 'work' ? record.description : '',
      );
    case 'payments':
      return entry(record.amount, record.customerId);
    case 'installmentPlans':
      return entry(record.total, record.customerId);
    case 'regularJobs':
      return entry(record.price, record.customerId, record.description);
    default:
      return record.name;
  }
}
