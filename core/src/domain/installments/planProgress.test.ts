import {Notebook} from '@ustapad/dev/builders/Notebook';
import {TODAY} from '@ustapad/dev/builders/records';
import {beforeEach, describe, expect, it} from 'vitest';

import {progressOfPlans} from './planProgress';

let notebook: Notebook;
let job, plan;
beforeEach(() => {
  notebook = new Notebook();
});
const progress = () => notebook.planProgress(plan);
const rows = () =>
  progress().rows.map(row => `${row.shownAs} ${row.paidAmount}`);

describe('a plan of 3 × 100', () => {
  beforeEach(() => {
    job = notebook.job(300, '2027-01-01');
    plan = notebook.plan([job], 3, 100, '2027-04-01');
  });

  it('rolls an overpayment on to the next installment', () => {
    notebook.payInstallment(plan, 1, 150);

    expect(rows()).toEqual(['paid 100', 'partial 50', 'pending 0']);
  });

  it('gives what is left after the last installment to earlier ones', () => {
    notebook.payInstallment(plan, 3, 130);

    expect(rows()).toEqual(['partial 30', 'pending 0', 'paid 100']);
  });

  it('counts unlinked money as paid', () => {
    notebook.pay(150);

    expect(rows()).toEqual(['paid 100', 'partial 50', 'pending 0']);
  });

  it('shows an installment that is both partial and late as overdue', () => {
    notebook.payInstallment(plan, 1, 40);

    const [later] = progressOfPlans(notebook, '2027-04-02');

    expect(later.rows[0]).toMatchObject({
      shownAs: 'overdue',
      paidAmount: 40,
      owed: 60,
    });
  });

  it('is completed when every installment is paid', () => {
    notebook.pay(300);

    expect(progress().shownAs).toBe('completed');
  });

  it('does not count a write-off as paid', () => {
    notebook.pay(150);
    notebook.writeOff(150);

    expect(progress()).toMatchObject({
      shownAs: 'writtenOff',
      paid: 150,
      writtenOff: 150,
      owed: 0,
    });
  });

  it('keeps what was paid on it when its job is rescheduled', () => {
    notebook.payInstallment(plan, 1, 100);
    notebook.plan([job], 4, 50, '2027-06-01');

    expect(rows()).toEqual(['paid 100', 'rescheduled 0', 'rescheduled 0']);
  });

  it('asks for less on its last installment when its job is lowered', () => {
    job.amount = 250;

    expect(progress().rows.map(row => row.owed)).toEqual([100, 100, 50]);
  });

  it('asks for nothing once its job is deleted', () => {
    notebook.jobs = [];

    expect(progress()).toMatchObject({shownAs: 'covered', owed: 0});
  });

  it('is not completed while some installments have not arrived', () => {
    notebook.payInstallment(plan, 1, 100);
    notebook.installments.length = 1;

    expect(progress().shownAs).toBe('active');
  });

  it('is listed after the active plans once it is over', () => {
    notebook.pay(300);
    const next = notebook.plan(
      [notebook.job(200, TODAY)],
      2,
      100,
      '2027-04-01',
    );

    expect(progressOfPlans(notebook, TODAY)).toMatchObject([
      {plan: next},
      {plan},
    ]);
  });
});

describe('a plan that names no jobs', () => {
  it('rolls an overpayment on for a customer who has none', () => {
    plan = notebook.plan([], 3, 100, '2027-04-01');
    notebook.payInstallment(plan, 1, 150);

    expect(rows()).toEqual(['paid 100', 'partial 50', 'pending 0']);
  });

  it('is for the jobs that were unpaid when it was made', () => {
    notebook.job(100, '2027-01-01');
    notebook.pay(100, {date: '2027-01-01'});
    job = notebook.job(300, '2027-02-01');
    plan = notebook.plan([], 3, 100, '2027-04-01');

    expect(progress().jobs).toEqual([job]);
  });
});
