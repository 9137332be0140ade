import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import type {LedgerRecords} from '../domain/ledger/ledger';
import {translatorFor} from './i18n';
import {describeBalanceStatus, listedBalance} from './listedBalance';

function statusOf(records: Partial<LedgerRecords>): string {
  return describeBalanceStatus(aLedger(records), TODAY, translatorFor('en'));
}

describe('the status', () => {
  it('counts the days from the earliest missed due date', () => {
    const jobs = [aJob({dueDate: '2027-03-01'}), aJob({dueDate: '2027-02-04'})];

    expect(statusOf({jobs})).toBe('34 days late');
  });

  it('counts a debt that is not late from its oldest job', () => {
    const jobs = [
      aJob({date: '2027-03-08'}),
      aJob({date: '2027-03-01', dueDate: '2027-03-31'}),
    ];

    expect(statusOf({jobs})).toBe('Owed for 9 days');
  });

  it('does not count from a job that has been paid', () => {
    const jobs = [
      aJob({date: '2027-01-05', amount: 100}),
      aJob({date: '2027-03-09', amount: 100}),
    ];
    const payments = [aPayment({amount: 100})];

    expect(statusOf({jobs, payments})).toBe('Owed for 1 day');
  });

  it.each([TODAY, '2027-03-20'])('counts no days for a job dated %s', date => {
    expect(statusOf({jobs: [aJob({date})]})).toBe('Owes');
  });

  it('counts no days while installments are on time', () => {
    const split = aJob({date: '2027-01-05', amount: 300});
    const plan = aPlan({
      jobIds: [split.id],
      total: 300,
      firstDue: '2027-04-01',
    });
    const jobs = [split, aJob({date: '2027-03-09'})];

    expect(
      statusOf({jobs, plans: [plan], installments: installmentsFor(plan)}),
    ).toBe('Owes');
  });
});

describe('the amount', () => {
  const partlyLate = aLedger({
    jobs: [aJob({amount: 100, dueDate: '2027-03-01'}), aJob({amount: 400})],
  });

  it('is the whole balance in an ordinary list', () => {
    expect(listedBalance(partlyLate, false)).toMatchObject({
      amount: 500,
      wholeBalance: null,
    });
  });

  it('is the late part in a list of the overdue', () => {
    expect(listedBalance(partlyLate, true)).toMatchObject({
      amount: 100,
      wholeBalance: 500,
    });
  });

  it('has no minus sign for a credit', () => {
    const inCredit = aLedger({payments: [aPayment({amount: 50})]});

    expect(listedBalance(inCredit, false)).toMatchObject({
      amount: 50,
      status: 'credit',
    });
  });
});
