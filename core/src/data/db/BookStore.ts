import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Book, DeletionConflict, Totals} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Day, Id} from '../../domain/records/fields';
import {
  isLive,
  SETTINGS_ID,
  type Collection,
  type Settings,
} from '../../domain/records/records';
import {createYielder, slicesOf} from '../scheduling';
import type {RecordIndex} from './RecordIndex';
import {reviewCustomer, type CustomerReview} from './reviewCustomer';

const CUSTOMERS_PER_SLICE = 25;

/** Keeps the `Book` that screens read in step with the index, redoing only what changed. */
export class BookStore {
  readonly state: StoreApi<Book>;
  private readonly ledgers = new Map<Id, Ledger>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly index: RecordIndex,
    private readonly today: () => Day,
    defaults: Settings,
  ) {
    this.state = createStore<Book>(() => ({
      today: today(),
      settings: defaults,
      records: index.byId,
      ledgers: this.ledgers,
      customers: [],
      groups: [],
      tags: [],
      storedTemplates: [],
      totals: {owed: 0, overdue: 0, overdueCustomers: 0},
      conflicts: [],
    }));
  }

  /** Shows what the index has taken since the last call, and a new day if one has begun. */
  publish(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const book = this.state.getState();
      const today = this.today();
      const {collections, customerIds} = this.index.takeTouched();
      if (today === book.today && collections.size === 0) return;

      const lists = this.listsFor(collections);
      const stale =
        today === book.today
          ? customerIds
          : new Set(this.index.byId.customers.keys());
      const reviews = await this.review([...stale], today);
      this.state.setState({
        ...lists,
        today,
        totals: this.replaceLedgers(reviews, book.totals),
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
      reviews.push(...slice.map(id => reviewCustomer(this.index, id, today)));
    }
    return reviews;
  }

  private replaceLedgers(reviews: CustomerReview[], before: Totals): Totals {
    const totals = {...before};
    for (const {customerId, ledger} of reviews) {
      addTo(totals, this.ledgers.get(customerId), -1);
      addTo(totals, ledger, 1);
      if (ledger) this.ledgers.set(customerId, ledger);
      else this.ledgers.delete(customerId);
    }
    return totals;
  }
}

function addTo(totals: Totals, ledger: Ledger | undefined, sign: 1 | -1): void {
  if (!ledger) return;
  totals.owed += sign * Math.max(ledger.balance, 0);
  totals.overdue += sign * ledger.overdue;
  if (ledger.overdue > 0) totals.overdueCustomers += sign;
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
