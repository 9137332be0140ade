import * as v from 'valibot';

import type {Book} from '../../domain/ledger/book';
import type {Id, Instant} from '../../domain/records/fields';
import {
  RECORD_SCHEMAS,
  type Activity,
  type ActivityType,
  type Change,
  type Collection,
  type FieldsOf,
  type RecordOf,
} from '../../domain/records/records';
import {AppError} from '../AppError';
import {stampAfter} from './Clock';
import type {CustomerRecords, RecordIndex} from './RecordIndex';

const OLDEST_STAMP = new Date(0).toISOString();

type LineDetails = Pick<Activity, 'customerId' | 'refId'> &
  Partial<Pick<Activity, 'summary' | 'amountBefore' | 'amountAfter'>>;

export interface Author {
  ownerId: Id;
  newId(): Id;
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
    return this.add(collection, {
      ...fields,
      id,
      createdAt: this.now,
      updatedAt: this.now,
      deletedAt: null,
    });
  }

  /** Creates a record that loses to any version a user has saved, on any device. */
  createDefault<C extends Collection>(
    collection: C,
    fields: FieldsOf<C>,
    id: Id,
  ): RecordOf<C> {
    return this.add(collection, {
      ...fields,
      id,
      createdAt: this.now,
      updatedAt: OLDEST_STAMP,
      deletedAt: null,
    });
  }

  /** Writes the record as a version newer than the one in the book. */
  put<C extends Collection>(collection: C, record: RecordOf<C>): RecordOf<C> {
    const previous = this.find(collection, record.id) ?? record;
    return this.add(collection, {
      ...record,
      updatedAt: stampAfter(previous.updatedAt, this.now),
    });
  }

  /** Writes a record under the stamp that it already has. */
  putStamped<C extends Collection>(collection: C, record: RecordOf<C>): void {
    this.add(collection, record);
  }

  /** Creates or changes a record. Null when it already holds these fields. */
  save<C extends Collection>(
    collection: C,
    id: Id,
    fields: FieldsOf<C>,
  ): RecordOf<C> | null {
    const previous = this.find(collection, id);
    if (!previous) return this.create(collection, fields, id);
    const next = {...previous, ...fields, deletedAt: null};
    return JSON.stringify(next) === JSON.stringify(previous)
      ? null
      : this.put(collection, next);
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
      ...details,
      type,
      at: this.now,
    });
  }

  private add<C extends Collection>(
    collection: C,
    record: object,
  ): RecordOf<C> {
    const result = v.safeParse(RECORD_SCHEMAS[collection], {
      ...record,
      ownerId: this.author.ownerId,
    });
    if (!result.success) throw new AppError('invalid_record', result.issues);
    this.changes.push({collection, record: result.output} as Change);
    return result.output as RecordOf<C>;
  }
}
