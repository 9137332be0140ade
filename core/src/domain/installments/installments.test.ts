import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import type {Payment} from '../records/records';
import {firstUnpaidInstallment, planProgress} from './installments';

const BEFORE_FIRST_DUE = '2027-02-20';
const job = aJob({amount: 400});
const downPayment = aPayment({amount: 100});
const plan = aPlan({total: 300, count: 3, firstDue: '2027-03-01'});
const installments = installmentsFor(plan);
const records = {jobs: [job], plans: [plan], installments};

const pay = (amount: number, seq: number) =>
  aPayment({amount, installmentId: installments[seq - 1]!.id});
const ledgerAfter = (payments: Payment[]) =>
  aLedger({...records, payments: [downPayment, ...payments]});
const progressAfter = (payments: Payment[], today = BEFORE_FIRST_DUE) =>
  planProgress(ledgerAfter(payments), plan, today);
const rowsAfter = (payments: Payment[], today?: string) =>
  progressAfter(payments, today).rows.map(
    row => `${row.status} ${row.paidAmount}`,
  );

describe('installments of 3 × 100', () => {
  it('roll an overpayment on to the next', () => {
    expect(rowsAfter([pay(150, 1)])).toEqual([
      'paid 100',
      'partial 50',
      'pending 0',
    ]);
  });

  it('follow a payment that is corrected from 150 to 80', () => {
    const corrected = {...pay(150, 1), amount: 80};

    expect(rowsAfter([corrected])).toEqual([
      'partial 80',
      'pending 0',
      'pending 0',
    ]);
  });

  it('add up what two phones took for the same one', () => {
    expect(rowsAfter([pay(100, 1), pay(50, 1)])).toEqual([
      'paid 100',
      'partial 50',
      'pending 0',
    ]);
  });

  it('give what is left after the last to earlier ones', () => {
    expect(rowsAfter([pay(130, 3)])).toEqual([
      'partial 30',
      'pending 0',
      'paid 100',
    ]);
  });

  it('show overdue, with what was paid, when both partial and late', () => {
    expect(rowsAfter([pay(40, 1)], '2027-03-02')[0]).toBe('overdue 40');
  });

  it('are not shown as overdue when unlinked money has covered them', () => {
    const {rows} = progressAfter([aPayment({amount: 100})], '2027-03-02');

    expect(rows.map(row => row.shownAs)).toEqual([
      'covered',
      'pending',
      'pending',
    ]);
  });
});

describe('a plan', () => {
  it('is completed when every installment is paid', () => {
    expect(progressAfter([pay(300, 1)]).status).toBe('completed');
  });

  it('is shown as covered when its rest is written off', () => {
    const writeOff = aPayment({amount: 50, kind: 'write_off'});

    expect(progressAfter([pay(250, 1), writeOff]).shownAs).toBe('covered');
  });

  it('is not completed while some installments have not arrived', () => {
    const ledger = aLedger({
      ...records,
      installments: installments.slice(0, 1),
      payments: [pay(100, 1)],
    });

    expect(planProgress(ledger, plan, BEFORE_FIRST_DUE).shownAs).toBe('active');
  });

  it('counts as cancelled once another phone has made a newer one', () => {
    const ledger = aLedger({...records, plans: [plan, aPlan()]});

    expect(planProgress(ledger, plan, BEFORE_FIRST_DUE).status).toBe(
      'cancelled',
    );
  });

  it('offers to apply only money paid since it began with no link', () => {
    const unlinked = aPayment({amount: 20});
    const forJob = aPayment({amount: 10, jobId: job.id});

    expect(
      progressAfter([pay(50, 1), forJob, unlinked]).unlinkedPayments,
    ).toEqual([unlinked]);
  });
});

describe('the installment offered for a new payment', () => {
  it('is the first that is not fully paid', () => {
    const ledger = ledgerAfter([pay(150, 1)]);

    expect(firstUnpaidInstallment(ledger, BEFORE_FIRST_DUE)).toMatchObject({
      seq: 2,
      owed: 50,
    });
  });

  it('is none when the plan was paid off without links', () => {
    const ledger = ledgerAfter([aPayment({amount: 300})]);

    expect(firstUnpaidInstallment(ledger, BEFORE_FIRST_DUE)).toBeNull();
  });
});
