import type {RecordsById} from '../../domain/ledger/book';
import type {Id} from '../../domain/records/fields';
import {
  COLLECTIONS,
  type Activity,
  type Change,
  type Collection,
  type Installment,
  type InstallmentPlan,
  type Job,
  type Payment,
  type RecordOf,
} from '../../domain/records/records';

type AnyRecord = RecordOf<Collection>;
type ById = {[C in Collection]: Map<Id, RecordOf<C>>};
type ByParent = {[C in Collection]: Map<Id, Map<Id, RecordOf<C>>>};

/** What belongs to one customer, deleted records included. */
export interface CustomerRecords {
  jobs: Job[];
  payments: Payment[];
  installmentPlans: InstallmentPlan[];
  installments: Installment[];
  activities: Activity[];
}

export interface Touched {
  records: RecordsById;
  customerIds: Set<Id>;
}

/** The records in memory, by id and by customer. It notes what each change touches. */
export class RecordIndex {
  readonly byId = mapForEachCollection() as ById;
  private readonly byParent = mapForEachCollection() as ByParent;
  private touched = nothingTouched();

  get size(): number {
    return COLLECTIONS.reduce(
      (sum, collection) => sum + this.byId[collection].size,
      0,
    );
  }

  put<C extends Collection>({collection, record}: Change<C>): void {
    const records = this.byId[collection];
    const previous = records.get(record.id);
    if (previous) this.touchFamily(collection, previous)?.delete(record.id);
    this.touchFamily(collection, record)?.set(record.id, record);
    records.set(record.id, record);

    this.touched.records[collection].set(record.id, record);
    if (collection === 'customers') this.touched.customerIds.add(record.id);
  }

  recordsOf(customerId: Id): CustomerRecords {
    const installmentPlans = this.childrenOf('installmentPlans', customerId);
    return {
      jobs: this.childrenOf('jobs', customerId),
      payments: this.childrenOf('payments', customerId),
      installmentPlans,
      installments: installmentPlans.flatMap(plan =>
        this.childrenOf('installments', plan.id),
      ),
      activities: this.childrenOf('activities', customerId),
    };
  }

  /** What has changed since the last call. */
  takeTouched(): Touched {
    const touched = this.touched;
    this.touched = nothingTouched();
    return touched;
  }

  private childrenOf<C extends Collection>(
    collection: C,
    parentId: Id,
  ): RecordOf<C>[] {
    const children = this.byParent[collection].get(parentId);
    return children ? Array.from(children.values()) : [];
  }

  /** The records under the same parent, whose customer is noted as touched. */
  private touchFamily<C extends Collection>(
    collection: C,
    record: RecordOf<C>,
  ): Map<Id, RecordOf<C>> | undefined {
    const parentId = parentOf(record);
    if (parentId === undefined) return undefined;
    const customerId =
      collection === 'installments'
        ? this.byId.installmentPlans.get(parentId)?.customerId
        : parentId;
    if (customerId !== undefined) this.touched.customerIds.add(customerId);

    const families = this.byParent[collection];
    const family = families.get(parentId) ?? new Map<Id, RecordOf<C>>();
    if (family.size === 0) families.set(parentId, family);
    return family;
  }
}

function parentOf(record: AnyRecord): Id | undefined {
  if ('customerId' in record) return record.customerId;
  return 'planId' in record ? record.planId : undefined;
}

function mapForEachCollection(): Record<string, Map<Id, unknown>> {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [collection, new Map()]),
  );
}

function nothingTouched(): {records: ById; customerIds: Set<Id>} {
  return {records: mapForEachCollection() as ById, customerIds: new Set()};
}
