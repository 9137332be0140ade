import type {Book} from '../domain/ledger/book';
import type {Id, Money} from '../domain/records/fields';
import type {Change, Collection} from '../domain/records/records';
import type {Formatter} from './format';
import type {Translate} from './i18n';

export interface ChangeText {
  /** What sort of record it is, such as "Payment". */
  title: string;
  /** Which one, such as "Ayşe Çelik · ₺500.00". It may be empty. */
  detail: string;
}

/** Names a record for the user, in lists of unsent or deleted records. */
export function describeChange(
  {
    collection,
    record,
  }: Change<
    Exclude<Collection, 'activities' | 'installments' | 'closedVisits'>
  >,
  {records}: Pick<Book, 'records'>,
  t: Translate,
  format: Formatter,
): ChangeText {
  const whose = (customerId: Id, amount: Money): string =>
    `${records.customers.get(customerId)?.name ?? t('customers.one')} · ${format.money(amount)}`;

  switch (collection) {
    case 'jobs':
      return {
        title: t(`terms.jobKind.${record.kind}`),
        detail: whose(record.customerId, record.amount),
      };
    case 'payments':
      return {
        title: t(`terms.paymentKind.${record.kind}`),
        detail: whose(record.customerId, record.amount),
      };
    case 'installmentPlans':
      return {
        title: t('sync.record.installmentPlans'),
        detail: whose(record.customerId, record.total),
      };
    case 'regularJobs':
      return {
        title: t('sync.record.regularJobs'),
        detail: whose(record.customerId, record.price),
      };
    case 'settings':
      return {title: t('sync.record.settings'), detail: ''};
    default:
      return {title: t(`sync.record.${collection}`), detail: record.name};
  }
}
