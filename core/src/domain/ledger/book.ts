import type {Day, Id, Money} from '../records/fields';
import type {
  Collection,
  Customer,
  Group,
  RecordOf,
  Settings,
  Tag,
  Template,
} from '../records/records';
import type {Ledger} from './ledger';
import type {Standing} from './standing';

export type RecordsById = {[C in Collection]: ReadonlyMap<Id, RecordOf<C>>};

export interface Totals {
  /** What debtors owe. One customer's credit does not offset another's debt. */
  owed: Money;
  overdue: Money;
  overdueCustomers: number;
}

/** One device deleted a customer while another went on working with them. */
export interface DeletionConflict {
  customer: Customer;
  kind: 'entryForDeletedCustomer' | 'entriesStillDeleted';
}

/**
 * An account's records as screens read them. Nothing in it ever changes: a save
 * gives a new `Book`, with a new map, array or `Ledger` only where the content
 * differs.
 */
export interface Book {
  today: Day;
  settings: Settings;
  /** False just after a start, while `records`, `ledgers` and `conflicts` have only the customers read so far. */
  isWhole: boolean;
  /** Deleted records too. The activity feed is not here: it is read when opened. */
  records: RecordsById;
  /** By customer id, live customers only. */
  ledgers: ReadonlyMap<Id, Ledger>;
  /** The same customers. These are all here from the start, as are the totals. */
  standings: ReadonlyMap<Id, Standing>;
  customers: readonly Customer[];
  groups: readonly Group[];
  tags: readonly Tag[];
  /** Deleted ones too, since they hide the ready-made template of the same id. */
  storedTemplates: readonly Template[];
  totals: Totals;
  conflicts: readonly DeletionConflict[];
}
