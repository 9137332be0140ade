import type {RecordsById} from '../../domain/ledger/book';
import {
  collectionsWith,
  parentIdOf,
  type Owned,
} from '../../domain/records/collections';
import type {Id} from '../../domain/records/fields';
import {
  COLLECTION_TABLE,
  COLLECTIONS,
  type Change,
  type Collection,
  type RecordOf,
} from '../../domain/records/records';

type ById = {[C in Collection]: Map<Id, RecordOf<C>>};
type ByParent = {[C in Collection]: Map<Id, Map<Id, RecordOf<C>>>};

/** What belongs to one customer, deleted records included. */
export type CustomerRecords = {[C in Owned | 'activities']: RecordOf<C>[]};

const OF_A_CUSTOMER = [
  ...collectionsWith('deletedWithCustomer'),
  'activities',
] as const;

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

  /** Whether `takeTouched` has anything to give. */
  get isTouched(): boolean {
    const {customerIds, records} = this.touched;
    return (
      customerIds.size > 0 || COLLECTIONS.some(name => records[name].size > 0)
    );
  }

  put<C extends Collection>({collection, record}: Change<C>): void {
    const records = this.byId[collection];
    const previous = records.get(record.id);
    if (previous) this.touchFamily(collection, previous)?.delete(record.id);
    this.touchFamily(collection, record)?.set(record.id, record);
    records.set(record.id, record);

    this.touched.records[collection].set(record.id, record);
    if (collection === 'customers') this.touch(record.id);
  }

  touch(customerId: Id): void {
    this.touched.customerIds.add(customerId);
  }

  recordsOf(customerId: Id): CustomerRecords {
    const records: Record<string, unknown[]> = {};
    for (const collection of OF_A_CUSTOMER)
      records[collection] = this.underCustomer(collection, customerId);
    return records as CustomerRecords;
  }

  /** What has changed since the last call. */
  takeTouched(): Touched {
    const touched = this.touched;
    this.touched = nothingTouched();
    return touched;
  }

  private underCustomer(
    collection: Collection,
    customerId: Id,
  ): RecordOf<Collection>[] {
    const {parent} = COLLECTION_TABLE[collection];
    if (!parent || parent.collection === 'customers')
      return this.childrenOf(collection, customerId);
    return this.underCustomer(parent.collection, customerId).flatMap(({id}) =>
      this.childrenOf(collection, id),
    );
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
    const {parent} = COLLECTION_TABLE[collection];
    const parentId = parentIdOf({collection, record} as Change);
    if (!parent || !parentId) return undefined;
    const customerId =
      parent.collection === 'customers'
        ? parentId
        : this.byId[parent.collection].get(parentId)?.customerId;
    if (customerId !== undefined) this.touch(customerId);

    const families = this.byParent[collection];
    const family = families.get(parentId) ?? new Map<Id, RecordOf<C>>();
    if (family.size === 0) families.set(parentId, family);
    return family;
  }
}

function mapForEachCollection(): Record<string, Map<Id, unknown>> {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [collection, new Map()]),
  );
}

function nothingTouched(): {records: ById; customerIds: Set<Id>} {
  return {records: mapForEachCollection() as ById, customerIds: new Set()};
}
