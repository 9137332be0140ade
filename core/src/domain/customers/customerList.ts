import {agingAsOf, type AgingBucket} from '../ledger/aging';
import type {Book, RecordsById} from '../ledger/book';
import type {Standing} from '../ledger/standing';
import type {Id} from '../records/fields';
import {
  type Customer,
  type Group,
  isLive,
  type Language,
  type Tag,
} from '../records/records';
import {CUSTOMER_SORTS, type CustomerSort, sortStandings} from './customerSort';
import {sortKey} from './sortKey';
import {collatorFor} from './search';

export {CUSTOMER_SORTS, type CustomerSort};

export interface CustomerQuery {
  search: string;
  overdue: boolean;
  /** A debt, late or not. */
  owes: boolean;
  /** A debt or a credit. */
  hasBalance: boolean;
  groupId: Id | null;
  tagId: Id | null;
  aging: AgingBucket | null;
  sort: CustomerSort;
  reversed: boolean;
}

type ListChoices = Omit<CustomerQuery, 'search'>;
type ListedBook = Pick<Book, 'standings' | 'ledgers' | 'today'>;

export const DEFAULT_QUERY: CustomerQuery = {
  search: '',
  overdue: false,
  owes: false,
  hasBalance: false,
  groupId: null,
  tagId: null,
  aging: null,
  sort: 'name',
  reversed: false,
};

/** A total's tile lists the customers behind that figure, so it switches the other tile off. */
export function toggleTotal(
  query: CustomerQuery,
  tile: 'owes' | 'overdue',
): CustomerQuery {
  return {...query, owes: false, overdue: false, [tile]: !query[tile]};
}

/** In the collator's order. It is asked only where keys cannot tell, since on Android each answer is a call into Java. */
export function sortByName<Named extends {name: string}>(
  items: readonly Named[],
  language: Language,
  orderNamesakes: (a: Named, b: Named) => number = () => 0,
): Named[] {
  const byCollator = (a: Named, b: Named): number =>
    a.name === b.name ? 0 : collatorFor(language).compare(a.name, b.name);
  return items
    .map(item => ({item, key: sortKey(item.name, language)}))
    .sort((a, b) => {
      if (a.key && b.key && a.key !== b.key) return a.key < b.key ? -1 : 1;
      return byCollator(a.item, b.item) || orderNamesakes(a.item, b.item);
    })
    .map(({item}) => item);
}

function filterFor(
  {overdue, owes, hasBalance, groupId, tagId, aging}: ListChoices,
  {ledgers, today}: ListedBook,
): (standing: Standing) => boolean {
  const owedByAge = agingAsOf(today);
  function owesIn(bucket: AgingBucket, {id}: Customer): boolean {
    const ledger = ledgers.get(id);
    return ledger !== undefined && owedByAge(ledger).has(bucket);
  }
  return standing =>
    (!overdue || standing.overdue > 0) &&
    (!owes || standing.balance > 0) &&
    (!hasBalance || standing.balance !== 0) &&
    (!groupId || standing.customer.groupId === groupId) &&
    (!tagId || standing.customer.tagIds.includes(tagId)) &&
    (!aging || owesIn(aging, standing.customer));
}

/** Filters and sorts customers who are already in name order. Only `aging` needs the whole book. */
export function listStandings(
  byName: readonly Customer[],
  book: ListedBook,
  choices: ListChoices,
): Standing[] {
  const isListed = filterFor(choices, book);
  const listed: Standing[] = [];
  for (const {id} of byName) {
    const standing = book.standings.get(id);
    if (standing && isListed(standing)) listed.push(standing);
  }
  return sortStandings(listed, book.today, choices);
}

/** False when no job or payment can change who is listed, or in what order. */
export function dependsOnEntries({
  overdue,
  owes,
  hasBalance,
  aging,
  sort,
}: CustomerQuery): boolean {
  return (
    overdue ||
    owes ||
    hasBalance ||
    aging !== null ||
    sort === 'balance' ||
    sort === 'lastActivity'
  );
}

/** A customer keeps the ids of deleted labels, so that they can come back. */
export function labelsOf(
  {groupId, tagIds}: Pick<Customer, 'groupId' | 'tagIds'>,
  {records}: {records: Pick<RecordsById, 'groups' | 'tags'>},
): {group: Group | null; tags: Tag[]} {
  const group = groupId === null ? undefined : records.groups.get(groupId);
  return {
    group: group && isLive(group) ? group : null,
    tags: tagIds.flatMap(id => records.tags.get(id) ?? []).filter(isLive),
  };
}
