import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aGroup,
  aJob,
  aPayment,
  aTag,
} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {
  type CustomerQuery,
  DEFAULT_QUERY,
  dependsOnEntries,
  labelsOf,
  listStandings,
  sortByName,
} from './customerList';
import {searchCustomers} from './searchCustomers';
import {findByPhone} from './knownPeople';

const shops = aGroup();
const boiler = aTag();
const deletedTag = aTag({deletedAt: '2027-03-01T10:00:00.000Z'});
const ali = aCustomer({
  name: 'Ali',
  phone: '0501 234 56 78',
  nextAppointmentAt: '2027-03-01T10:00:00.000Z',
});
const can = aCustomer({
  name: 'Can',
  groupId: shops.id,
  nextAppointmentAt: '2027-03-20T10:00:00.000Z',
});
const ece = aCustomer({
  name: 'Ece',
  groupId: shops.id,
  tagIds: [boiler.id, deletedTag.id],
});
const oya = aCustomer({
  name: 'Oya',
  nextAppointmentAt: '2027-03-12T10:00:00.000Z',
});
const book = await aBook({
  groups: [shops],
  tags: [boiler, deletedTag],
  customers: [oya, ece, can, ali],
  jobs: [
    aJob({customerId: can.id, amount: 100, dueDate: '2027-03-09'}),
    aJob({customerId: ece.id, amount: 900}),
  ],
  payments: [aPayment({customerId: oya.id, amount: 50})],
});

function namesFor(query: Partial<CustomerQuery>) {
  const byName = sortByName(book.customers, 'tr');
  const {search, ...choices} = {...DEFAULT_QUERY, ...query};
  return searchCustomers(listStandings(byName, book, choices), search)
    .map(({name}) => name)
    .join(' ');
}

it.each<[string, Partial<CustomerQuery>, string]>([
  ['everyone by name', {}, 'Ali Can Ece Oya'],
  ['everyone from Z to A', {reversed: true}, 'Oya Ece Can Ali'],
  ['the overdue', {overdue: true}, 'Can'],
  ['those who owe, without those in credit', {owes: true}, 'Can Ece'],
  ['those with a debt or a credit', {hasBalance: true}, 'Can Ece Oya'],
  ['those with a tag', {tagId: boiler.id}, 'Ece'],
  ['debts of one age', {aging: 'days1to30'}, 'Can'],
  ['matches within a group', {groupId: shops.id, search: 'a'}, 'Can'],
  ['the largest balance first', {sort: 'balance'}, 'Ece Can Ali Oya'],
  ['the latest activity first', {sort: 'lastActivity'}, 'Oya Ece Can Ali'],
  [
    'coming appointments before past ones',
    {sort: 'nextAppointment'},
    'Oya Can Ali Ece',
  ],
  [
    'the furthest appointment first',
    {sort: 'nextAppointment', reversed: true},
    'Can Oya Ali Ece',
  ],
])('lists %s', (_what, query, names) => {
  expect(namesFor(query)).toBe(names);
});

it('knows that a payment can reorder a list by balance, but not a search', () => {
  expect(dependsOnEntries({...DEFAULT_QUERY, sort: 'balance'})).toBe(true);
  expect(dependsOnEntries({...DEFAULT_QUERY, search: 'a'})).toBe(false);
});

it('leaves deleted labels off a customer', () => {
  expect(labelsOf(ece, book)).toEqual({group: shops, tags: [boiler]});
});

it('finds a customer by another spelling of their number', () => {
  expect(findByPhone(book.customers, '+905012345678', 'TR')).toBe(ali);
});
