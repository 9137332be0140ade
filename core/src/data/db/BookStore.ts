import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  Book,
  DeletionConflict,
  RecordsById,
  Totals,
} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import {
  standingOn,
  type Standing,
  type Summary,
} from '../../domain/ledger/standing';
import type {Day, Id} from '../../domain/records/fields';
import {
  COLLECTIONS,
  isLive,
  SETTINGS_ID,
  type Collection,
  type RecordOf,
  type Settings,
} from '../../domain/records/records';
import {createYielder, slicesOf} from '../scheduling';
import {ImmutableMap, type MapChanges} from './ImmutableMap';
import type {RecordIndex} from './RecordIndex';
import {reviewCustomer, type CustomerReview} from './reviewCustomer';

const CUSTOMERS_PER_SLICE = 25;

type Records = {[C in Collection]: ImmutableMap<Id, RecordOf<C>>};

/** Keeps the `Book` that screens read in step with the index, redoing only what changed. */
export class BookStore {
  readonly state: StoreApi<Book>;
  private records = buildRecords(() => new ImmutableMap());
  private ledgers = new ImmutableMap<Id, Ledger>();
  private standings = new ImmutableMap<Id, Standing>();
  /** The customers who are shown from their summary, since their entries are not in the index yet. */
  private readonly unread = new Map<Id, Summary>();
  private readonly justRead = new Set<Id>();
  private isWhole = false;
  private changedIds = new Set<Id>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly index: RecordIndex,
    private readonly today: () => Day,
    defaults: Settings,
  ) {
    this.state = createStore<Book>(() => ({
      today: today(),
      settings: defaults,
      isWhole: false,
      records: this.records,
      ledgers: this.ledgers,
      standings: this.standings,
      customers: [],
      groups: [],
      tags: [],
      storedTemplates: [],
      totals: {owed: 0, overdue: 0, overdueCustomers: 0},
      conflicts: [],
    }));
  }

  /** Whether `state` shows all that the index holds. */
  get isCurrent(): boolean {
    return !this.mutex.isLocked() && !this.index.isTouched;
  }

  isUnread(customerId: Id): boolean {
    return this.unread.has(customerId);
  }

  markUnread(summary: Summary): void {
    this.unread.set(summary.customer.id, summary);
  }

  markRead(customerId: Id): void {
    this.unread.delete(customerId);
    this.justRead.add(customerId);
    this.index.touch(customerId);
  }

  markWhole(): void {
    [...this.unread.keys()].forEach(id => this.markRead(id));
    this.isWhole = true;
  }

  /** The customers whose ledger has been made, changed or removed since the last call. */
  takeChangedIds(): ReadonlySet<Id> {
    const {changedIds} = this;
    this.changedIds = new Set();
    return changedIds;
  }

  /** Shows what the index has taken since the last call, and a new day if one has begun. */
  publish(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const book = this.state.getState();
      const today = this.today();
      const {isWhole} = this;
      const isSame = today === book.today && isWhole === book.isWhole;
      if (isSame && !this.index.isTouched) return;

      const {records, customerIds} = this.index.takeTouched();
      const changed = new Set(
        COLLECTIONS.filter(name => records[name].size > 0),
      );
      for (const id of customerIds)
        if (!this.isUnread(id)) this.changedIds.add(id);
      this.records = recordsAfter(this.records, records);
      const lists = this.listsFor(changed);
      const stale =
        today === book.today
          ? customerIds
          : new Set(this.index.byId.customers.keys());
      // Being read changes no figure, so lists need not redraw for each batch of a start.
      const unchanged = new Set(isSame ? this.justRead : []);
      this.justRead.clear();
      const reviews = await this.review([...stale], today);
      this.ledgers = this.ledgers.with(
        new Map(reviews.map(({customerId, ledger}) => [customerId, ledger])),
      );
      const standings = new Map<Id, Standing | undefined>(
        isWhole === book.isWhole ? [] : this.ledgers,
      );
      for (const {customerId, standing} of reviews)
        if (!unchanged.has(customerId)) standings.set(customerId, standing);
      const totals = this.replaceStandings(standings, book.totals);
      this.state.setState({
        ...lists,
        today,
        isWhole,
        standings: this.standings,
        records: this.records,
        ledgers: this.ledgers,
        totals,
        conflicts: conflictsAfter(book.conflicts, stale, reviews),
      });
    });
  }

  private listsFor(changed: ReadonlySet<Collection>): Partial<Book> {
    const {customers, groups, tags, templates, settings} = this.index.byId;
    const lists: Partial<Book> = {};
    if (changed.has('customers'))
      lists.customers = [...customers.values()].filter(isLive);
    if (changed.has('groups'))
      lists.groups = [...groups.values()].filter(isLive);
    if (changed.has('tags')) lists.tags = [...tags.values()].filter(isLive);
    if (changed.has('templates'))
      lists.storedTemplates = [...templates.values()];
    if (settings.has(SETTINGS_ID)) lists.settings = settings.get(SETTINGS_ID);
    return lists;
  }

  private async review(
    customerIds: Id[],
    today: Day,
  ): Promise<CustomerReview[]> {
    const yieldIfSlow = createYielder();
    const reviews: CustomerReview[] = [];
    for (const slice of slicesOf(customerIds, CUSTOMERS_PER_SLICE)) {
      await yieldIfSlow();
      reviews.push(...slice.map(id => this.reviewOne(id, today)));
    }
    return reviews;
  }

  private reviewOne(customerId: Id, today: Day): CustomerReview {
    const summary = this.unread.get(customerId);
    return summary
      ? {customerId, standing: standingOn(summary, today), conflict: null}
      : reviewCustomer(this.index, customerId, today);
  }

  private replaceStandings(
    standings: MapChanges<Id, Standing>,
    before: Totals,
  ): Totals {
    if (standings.size === 0) return before;
    const totals = {...before};
    standings.forEach((standing, customerId) => {
      addTo(totals, this.standings.get(customerId), -1);
      addTo(totals, standing, 1);
    });
    this.standings = this.standings.with(standings);
    return totals;
  }
}

function buildRecords(
  mapOf: <C extends Collection>(collection: C) => ImmutableMap<Id, RecordOf<C>>,
): Records {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [collection, mapOf(collection)]),
  ) as Records;
}

function recordsAfter(before: Records, changes: RecordsById): Records {
  return buildRecords(collection =>
    before[collection].with(changes[collection]),
  );
}

function addTo(
  totals: Totals,
  standing: Standing | undefined,
  sign: 1 | -1,
): void {
  if (!standing) return;
  totals.owed += sign * Math.max(standing.balance, 0);
  totals.overdue += sign * standing.overdue;
  if (standing.overdue > 0) totals.overdueCustomers += sign;
}

function conflictsAfter(
  before: readonly DeletionConflict[],
  reviewedIds: ReadonlySet<Id>,
  reviews: CustomerReview[],
): readonly DeletionConflict[] {
  const kept = before.filter(({customer}) => !reviewedIds.has(customer.id));
  const found = reviews.flatMap(review => review.conflict ?? []);
  return kept.length === before.length && found.length === 0
    ? before
    : [...kept, ...found];
}
