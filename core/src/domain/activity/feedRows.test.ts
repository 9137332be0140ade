import {aCustomer, anActivity} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {instantAt} from '../values/days';
import {canBringBack, feedRows} from './feedRows';
import {fieldChange} from './fieldChanges';

const at = instantAt('2027-03-10', '12:00');
const paid = anActivity({type: 'payment_added', at});
const aReminder = fields =>
  anActivity({type: 'reminder_opened', at, ...fields});
const typesOf = (feed, openRuns = []) =>
  feedRows(feed, new Set(openRuns)).map(({type}) => type);

it('folds reminders in a row, and leaves a lone one', () => {
  expect(typesOf([aReminder(), aReminder(), paid, aReminder()])).toEqual([
    'day',
    'reminders',
    'line',
    'line',
  ]);
});

it('does not fold across days', () => {
  const earlier = aReminder({at: instantAt('2027-03-09', '12:00')});

  expect(typesOf([aReminder(), earlier])).toEqual([
    'day',
    'line',
    'day',
    'line',
  ]);
});

it('lists the lines of an open run under it', () => {
  const feed = [aReminder(), aReminder()];
  const [, run] = feedRows(feed, new Set());

  expect(typesOf(feed, [run.key])).toEqual([
    'day',
    'reminders',
    'line',
    'line',
  ]);
});

describe('bringing a customer back', () => {
  function isOffered(deletedAt, changes = []) {
    const customer = aCustomer({deletedAt});
    return canBringBack(
      anActivity({
        type: 'customer_deleted',
        customerId: customer.id,
        at,
        changes,
      }),
      {records: {customers: new Map([[customer.id, customer]])}},
    );
  }

  it('is offered while they are deleted', () => {
    expect(isOffered(at)).toBe(true);
  });

  it('is not offered once they are back', () => {
    expect(isOffered(null)).toBe(false);
  });

  it('is not offered after a merge', () => {
    expect(isOffered(at, [fieldChange('mergedInto', null, 'Ali')])).toBe(false);
  });
});
