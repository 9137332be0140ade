import * as v from 'valibot';

import type {Book} from '../../domain/ledger/book';
import {withCompanions} from '../../domain/merge/fieldRules';
import {stampEdit} from '../../domain/merge/stampEdit';
import {
  changedFields,
  OLDEST_STAMP,
  stampAfter,
  stampsOf,
  withStamps,
  type Stamps,
} from '../../domain/merge/stamps';
import type {Id, Instant} from '../../domain/records/fields';
import {
  COLLECTION_TABLE,
  type Activity,
  type ActivityType,
  type Change,
  type Collection,
  type FieldsOf,
  type RecordOf,
} from '../../domain/records/records';
import {AppError} from '../AppError';
import type {CustomerRecords, RecordIndex} from './RecordIndex';

type LineDetails = Pick<Activity, 'customerId' | 'refId'> &
  Partial<
    Pick<Activity, 'summary' | 'amountBefore' | 'amountAfter' | 'changes'>
  >;

export interface Author {
  ownerId: Id;
  newId(): Id;
  deviceName(): string;
}

/** Gathers, stamps and checks the records that one action writes. */
export class Edit {
  readonly changes: Change[] = [];

  constructor(
    /** The book before this edit. */
    readonly book: Book,
    readonly now: Instant,
    private readonly index: RecordIndex,
    private readonly author: Author,
  ) {}

  get deviceName(): string {
    return this.author.deviceName();
  }

  find<C extends Collection>(collection: C, id: Id): RecordOf<C> | undefined {
    return this.index.byId[collection].get(id);
  }

  get<C extends Collection>(collection: C, id: Id): RecordOf<C> {
    const record = this.find(collection, id);
    if (!record) throw new AppError('not_found');
    return record;
  }

  recordsOf(customerId: Id): CustomerRecords {
    return this.index.recordsOf(customerId);
  }

  create<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
    id: Id = this.author.newId(),
  ): RecordOf<C> {
    return this.add(collection, this.build(collection, fields, id, this.now));
  }

  /** Creates a record that counts only once it is brought back. */
  createDeleted<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
  ): void {
    const record = this.build(
      collection,
      fields,
      this.author.newId(),
      this.now,
    );
    this.add(collection, {...record, deletedAt: this.now});
  }

  /**
   * Creates a record that the app fills in, under an id that another device may
   * use too. It loses to any edit or deletion, except in the user's `changes`.
   */
  createDefault<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
    id: Id,
    changes?: Partial<RecordOf<C>>,
  ): RecordOf<C> {
    const filledIn = this.build(collection, fields, id, OLDEST_STAMP);
    const changed = changes && this.changed(collection, filledIn, changes);
    return this.add(collection, changed ?? filledIn);
  }

  /**
   * Creates a record that the user asked for, under an id that another device
   * may derive too. The act and the `typed` fields carry the real time, so it
   * outlives an earlier deletion. The other fields lose to any edit.
   */
  createDerived<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
    id: Id,
    typed: readonly (keyof FieldsOf<C> & string)[] = [],
  ): RecordOf<C> {
    const previous = this.find(collection, id);
    const record = previous
      ? this.changed(collection, previous, {...fields, deletedAt: null})
      : this.build(collection, fields, id, OLDEST_STAMP);

    const stamp = stampAfter(record.updatedAt, this.now);
    // Writing `deletedAt` overrules every earlier deletion, so the notes of their undoing go.
    const stamps = Object.fromEntries(
      Object.entries(stampsOf(record)).filter(
        ([key]) => !key.startsWith('undeleted/'),
      ),
    ) as Stamps;
    const done = ['createdAt', 'deletedAt', ...typed];
    for (const field of withCompanions(collection, done)) stamps[field] = stamp;
    return this.add(collection, withStamps(record, stamps));
  }

  /** Writes the fields in which the record differs from the one in the book. */
  put<C extends Collection>(collection: C, record: RecordOf<C>): RecordOf<C> {
    const previous = this.get(collection, record.id);
    const next = this.changed(collection, previous, record);
    return next === previous ? previous : this.add(collection, next);
  }

  /** Writes a record under the stamps that it already has. */
  putStamped<C extends Collection>(collection: C, record: RecordOf<C>): void {
    this.add(collection, {...record, ...this.check(collection, record)});
  }

  /** Creates or changes a record, and leaves a deleted one deleted. Null when it already holds these fields. */
  save<C extends Collection>(
    collection: C,
    id: Id,
    fields: FieldsOf<C>,
  ): RecordOf<C> | null {
    const previous = this.find(collection, id);
    if (!previous) return this.create(collection, fields, id);
    const {deletedAt} = previous;
    const saved = this.put(collection, {...previous, ...fields, id, deletedAt});
    return saved === previous ? null : saved;
  }

  remove<C extends Collection>(collection: C, record: RecordOf<C>): void {
    this.put(collection, {...record, deletedAt: this.now});
  }

  revive<C extends Collection>(collection: C, record: RecordOf<C>): void {
    this.put(collection, {...record, deletedAt: null});
  }

  log(type: ActivityType, details: LineDetails): void {
    this.create('activities', {
      summary: '',
      amountBefore: null,
      amountAfter: null,
      changes: [],
      ...details,
      type,
      at: this.now,
      deviceName: this.deviceName,
    });
  }

  private build<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
    id: Id,
    updatedAt: Instant,
  ): RecordOf<C> {
    return this.check(collection, {
      ...fields,
      id,
      createdAt: this.now,
      updatedAt,
      deletedAt: null,
    });
  }

  /** Returns `previous` itself when the changes alter nothing. */
  private changed<C extends Collection>(
    collection: C,
    previous: RecordOf<C>,
    changes: object,
  ): RecordOf<C> {
    // Checking drops the fields of a later release, and `previous` keeps them.
    const next = {
      ...previous,
      ...this.check(collection, {...previous, ...changes, id: previous.id}),
    };
    return changedFields(previous, next).length > 0
      ? stampEdit(collection, previous, next, this.now)
      : previous;
  }

  private check<C extends Collection>(
    collection: C,
    record: object,
  ): RecordOf<C> {
    const result = v.safeParse(COLLECTION_TABLE[collection].schema, {
      ...record,
      ownerId: this.author.ownerId,
    });
    if (!result.success) throw new AppError('invalid_record', result.issues);
    return result.output as RecordOf<C>;
  }

  private add<C extends Collection>(
    collection: C,
    record: RecordOf<C>,
  ): RecordOf<C> {
    this.changes.push({collection, record} as Change);
    return record;
  }
}
