import {aCustomer} from '@ustapad/dev/builders/records';
import {beforeEach, expect, it} from 'vitest';

import {createNameSorter, type NameSorter} from './nameOrder';

const cem = aCustomer({name: 'Cem'});
const deniz = aCustomer({name: 'Deniz'});
const oya = aCustomer({name: 'Oya'});
let sort: NameSorter;

beforeEach(() => {
  sort = createNameSorter('tr');
  sort([oya, cem, deniz]);
});

it('puts a new customer in their place', () => {
  const cetin = aCustomer({name: 'Çetin'});

  expect(sort([oya, cem, deniz, cetin])).toEqual([cem, cetin, deniz, oya]);
});

it('moves a customer who was renamed', () => {
  const ozge = {...cem, name: 'Özge'};

  expect(sort([oya, ozge, deniz])).toEqual([deniz, oya, ozge]);
});

it('drops a customer who has gone', () => {
  expect(sort([oya, cem])).toEqual([cem, oya]);
});

it('keeps namesakes in the order of entry when one is edited', () => {
  const later = aCustomer({name: 'Cem', createdAt: '2030-01-01T00:00:00.000Z'});
  const edited = {...cem, notes: 'Ring first'};
  sort([cem, later]);

  expect(sort([later, edited])).toEqual([edited, later]);
});

it('leaves its earlier result as it was', () => {
  const earlier = sort([oya, cem]);

  sort([oya, cem, deniz]);

  expect(earlier).toEqual([cem, oya]);
});

it('sorts many new customers among the others', () => {
  const flats = Array.from({length: 200}, (_, number) =>
    aCustomer({name: `Daire ${number}`}),
  );

  expect(sort([cem, ...flats, oya].reverse())).toEqual([cem, ...flats, oya]);
});
