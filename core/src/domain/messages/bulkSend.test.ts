import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer} from '@ustapad/dev/builders/records';
import * as v from 'valibot';
import {expect, it} from 'vitest';

import type {Customer} from '../records/records';
import {
  bulkRunSchema,
  currentRecipient,
  isFinished,
  markOpened,
  skipCurrent,
  skippedByReason,
  startRun,
  stopRun,
} from './bulkSend';

const ali = aCustomer({phone: '0501 234 56 78'});
const oya = aCustomer({phone: '0501 234 56 79'});
const noPhone = aCustomer({phone: null});
const badPhone = aCustomer({phone: '12'});
const deleted = aCustomer({deletedAt: '2027-03-01T10:00:00.000Z'});
const book = await aBook({customers: [ali, oya, noPhone, badPhone, deleted]});

const runFor = (...customers: Customer[]) =>
  startRun(
    'Hello',
    customers.map(({id}) => id),
    book,
  );

it('opens two of three recipients when one has no phone', () => {
  const run = markOpened(markOpened(runFor(ali, noPhone, oya), book), book);

  expect(isFinished(run)).toBe(true);
  expect(run).toMatchObject({
    opened: 2,
    skipped: [{customerId: noPhone.id, reason: 'noPhone'}],
  });
});

it('says why each recipient was skipped', () => {
  const run = stopRun(skipCurrent(runFor(badPhone, ali, deleted, oya), book));

  expect(skippedByReason(run)).toEqual([
    {reason: 'invalidPhone', customerIds: [badPhone.id]},
    {reason: 'deleted', customerIds: [deleted.id]},
    {reason: 'byUser', customerIds: [ali.id]},
    {reason: 'stopped', customerIds: [oya.id]},
  ]);
});

it('resumes at the same recipient after being stored', () => {
  const stored = JSON.stringify(markOpened(runFor(ali, oya), book));

  expect(
    currentRecipient(v.parse(bulkRunSchema, JSON.parse(stored)), book)?.number,
  ).toBe('905012345679');
});

it('counts nothing more once it has finished', () => {
  const finished = markOpened(runFor(ali), book);

  expect(markOpened(finished, book).opened).toBe(1);
});
