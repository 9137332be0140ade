import {aCustomer} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {LIMITS} from '../../../domain/records/limits';
import {RestorePlan} from './RestorePlan';

describe('a restore into a book with room for one more record', () => {
  function add(customers) {
    const now = '2027-03-10T09:00:00.000Z';
    const bookSize = LIMITS.accountRecords - 1;
    const plan = new RestorePlan('merge', {exportedAt: now, now, bookSize});
    return plan.take(
      'customers',
      customers.map(inFile => ({inFile})),
    );
  }

  it('may add one', () => {
    expect(add([aCustomer()])).toHaveLength(1);
  });

  it('is refused if it would add two', () => {
    expect(() => add([aCustomer(), aCustomer()])).toThrow(
      expect.objectContaining({code: 'record_limit'}),
    );
  });
});
