import {agingAsOf, type AgingBucket} from '../ledger/aging';
import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import type {Day, Id} from '../records/fields';
import {
  type Customer,
  type Group,
  isLive,
  type Language,
  type Tag,
} from '../records/records';
import {CUSTOMER_SORTS, type CustomerSort, sortLedgers} from './customerSort';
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

export function sortByName<Named extends {name: string}>(
  items: readonly Named[],
  language: Language,
): Named[] {
  const collator = collatorFor(language);
  return [...items].sort((a, b) => collator.compare(a.name, b.name));
}

function filterFor(
  {overdue, owes, hasBalance, groupId, tagId, aging}: ListChoices,
  today: Day,
): (ledger: Ledger) => boolean {
  const owedByAge = agingAsOf(today);
  return ledger =>
    (!overdue || ledger.overdue > 0) &&
    (!owes || ledger.balance > 0) &&
    (!hasBalance || ledger.balance !== 0) &&
    (!groupId || ledger.customer.groupId === groupId) &&
    (!tagId || ledger.customer.tagIds.includes(tagId)) &&
    (!aging || owedByAge(ledger).has(aging));
}

/** Filters and sorts customers who are already in name order. */
export function listLedgers(
  byName: readonly Customer[],
  {ledgers, today}: Pick<Book, 'ledgers' | 'today'>,
  choices: ListChoices,
): Ledger[] {
  const isListed = filterFor(choices, today);
  const listed: Ledger[] = [];
  for (const {id} of byName) {
    const ledger = ledgers.get(id);
    if (ledger && isListed(ledger)) listed.push(ledger);
  }
  return sortLedgers(listed, today, choices);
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
  {records}: Pick<Book, 'records'>,
): {group: Group | null; tags: Tag[]} {
  const group = groupId === null ? undefined : records.groups.get(groupId);
  return {
    group: group && isLive(group) ? group : null,
    tags: tagIds.flatMap(id => records.tags.get(id) ?? []).filter(isLive),
  };
}
