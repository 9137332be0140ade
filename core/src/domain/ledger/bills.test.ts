import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {billFigures} from './bills';

const job = aJob({date: '2027-01-05', dueDate: '2027-01-20', amount: 900});
const figuresOf = (records, today = '2027-01-10') =>
  billFigures(aLedger({jobs: [job], ...records}), job, today);

it('counts a payment on account towards the job', () => {
  expect(figuresOf({payments: [aPayment({amount: 200})]})).toMatchObject({
    paid: 200,
    left: 700,
    next: {amount: 700, dueDate: '2027-01-20'},
  });
});

it('leaves out what was paid for another job', () => {
  const other = aJob({amount: 200});
  const payments = [aPayment({amount: 200, jobId: other.id})];

  expect(figuresOf({jobs: [job, other], payments})).toMatchObject({
    paid: 0,
    left: 900,
  });
});

it('does not call a write-off paid', () => {
  const payments = [
    aPayment({amount: 800}),
    aPayment({amount: 100, kind: 'write_off'}),
  ];

  expect(figuresOf({payments})).toMatchObject({
    paid: 800,
    writtenOff: 100,
    next: null,
  });
});

describe('a job in installments', () => {
  const plan = aPlan({
    jobIds: [job.id],
    total: 900,
    count: 3,
    frequency: 'monthly',
    firstDue: '2027-02-01',
  });
  const records = {plans: [plan], installments: installmentsFor(plan)};

  it('asks for the next one', () => {
    expect(figuresOf(records).next).toEqual({
      amount: 300,
      dueDate: '2027-02-01',
    });
  });

  it('asks for all that have fallen due', () => {
    expect(figuresOf(records, '2027-03-02').next.amount).toBe(600);
  });
});
