import {Notebook} from '@ustapad/dev/builders/Notebook';
import {aJob, aLedger} from '@ustapad/dev/builders/records';
import {beforeEach, describe, expect, it} from 'vitest';

// Today is 10 March 2027. Money is paid today and unlinked, unless a test says otherwise.
let notebook: Notebook;
beforeEach(() => {
  notebook = new Notebook();
});
const overdue = () => notebook.ledger.overdue;

describe('without a plan', () => {
  it('counts the unpaid part of a job due yesterday as overdue', () => {
    notebook.job(500, '2027-03-09', {date: '2027-03-01'});
    notebook.pay(200);

    expect(notebook.ledger).toMatchObject({
      overdue: 300,
      overdueSince: '2027-03-09',
    });
  });

  it('turns a job overdue only when its due day has passed', () => {
    const jobs = [aJob({amount: 500, dueDate: '2027-03-10'})];

    expect(aLedger({jobs}, '2027-03-10').overdue).toBe(0);
    expect(aLedger({jobs}, '2027-03-11').overdue).toBe(500);
  });

  it('leaves money with the undated job that was owed when it was paid', () => {
    notebook.job(500, null, {date: '2027-01-15'});
    notebook.pay(500, {date: '2027-02-15'});
    notebook.job(200, '2027-03-01');

    expect(overdue()).toBe(200);
  });

  it('settles the job that is due first, not the oldest', () => {
    notebook.job(500, '2027-04-01', {date: '2027-03-01'});
    notebook.job(80, '2027-03-05', {date: '2027-03-02'});
    notebook.pay(80, {date: '2027-03-04'});

    expect(overdue()).toBe(0);
  });

  it('settles the job that a payment names before one that is due earlier', () => {
    notebook.job(80, '2027-03-05');
    const {id: jobId} = notebook.job(500, '2027-04-01', {date: '2027-03-08'});
    notebook.pay(80, {jobId});

    expect(overdue()).toBe(80);
  });

  it('settles a new job from credit', () => {
    notebook.pay(200, {date: '2027-02-15'});
    notebook.job(500, '2027-03-01');

    expect(overdue()).toBe(300);
  });

  it('reads entries by their dates, whenever they were typed', () => {
    notebook.job(500, '2027-03-31', {date: '2027-03-01'});
    notebook.pay(300, {date: '2027-01-20'});
    notebook.job(300, '2027-01-10');

    expect(overdue()).toBe(0);
  });

  it('reads an opening balance first, even when it was typed last', () => {
    notebook.job(500, '2027-03-01');
    notebook.pay(300, {date: '2027-01-15'});
    notebook.opening(300);

    expect(overdue()).toBe(500);
  });

  it('keeps a write-off on the job that it names', () => {
    const forgiven = notebook.job(220, '2027-03-05');
    notebook.writeOff(220, {jobId: forgiven.id});
    const {id} = notebook.job(200, '2027-03-01');

    expect(notebook.ledger).toMatchObject({overdue: 200, dues: [{id}]});
  });

  it('makes a refund due on its own date', () => {
    notebook.job(500, '2027-02-01');
    notebook.pay(500, {date: '2027-02-01'});
    notebook.job(500, null, {kind: 'refund', date: '2027-02-05'});

    expect(notebook.ledger).toMatchObject({
      overdue: 500,
      overdueSince: '2027-02-05',
    });
  });

  it('treats money for a deleted job as unlinked', () => {
    notebook.job(500, '2027-02-01');
    notebook.pay(200, {jobId: aJob().id});

    expect(overdue()).toBe(300);
  });

  it('lists the earliest due first, and those with no date last', () => {
    [null, '2027-05-01', '2027-04-01'].forEach(day => notebook.job(100, day));

    expect(notebook.ledger.dues.map(due => due.dueDate)).toEqual([
      '2027-04-01',
      '2027-05-01',
      null,
    ]);
  });
});

describe('after an undated opening balance of 2,000', () => {
  beforeEach(() => {
    notebook.opening(2000);
  });

  it('settles a job that is paid on the spot', () => {
    notebook.job(500, '2027-03-09');
    notebook.pay(500, {date: '2027-03-09'});

    expect(overdue()).toBe(0);
  });

  it('reads a job before the payment that was saved together with it', () => {
    const {createdAt} = notebook.pay(500, {date: '2027-03-09'});
    notebook.job(500, '2027-03-09', {createdAt});

    expect(overdue()).toBe(0);
  });

  it('settles a job that is paid in two parts before it is due', () => {
    notebook.job(500, '2027-03-03', {date: '2027-02-01'});
    notebook.pay(250, {date: '2027-02-10'});
    notebook.pay(250, {date: '2027-02-20'});

    expect(overdue()).toBe(0);
  });

  it('writes off the oldest debt first', () => {
    notebook.job(500, '2027-03-01');
    notebook.writeOff(2000, {date: '2027-03-05'});

    expect(overdue()).toBe(500);
  });

  it('moves a payment that is corrected to be for a later job', () => {
    const payment = notebook.pay(200, {date: '2027-02-15'});
    payment.jobId = notebook.job(500, '2027-03-01').id;

    expect(overdue()).toBe(300);
  });

  it('gives unlinked money to the first installment', () => {
    const plan = notebook.plan(
      [notebook.job(300, '2027-01-01')],
      3,
      100,
      '2027-03-01',
    );
    notebook.pay(100, {date: '2027-02-28'});

    expect(overdue()).toBe(0);
    expect(notebook.planProgress(plan).rows[0].status).toBe('paid');
  });
});

describe('a job of 300 on a plan of 3 × 100 from 1 March', () => {
  let job, plan;
  beforeEach(() => {
    job = notebook.job(300, '2027-01-01');
    plan = notebook.plan([job], 3, 100, '2027-03-01');
  });

  it('is overdue by the missed installment alone', () => {
    expect(overdue()).toBe(100);
  });

  it('lets unlinked money go to another job before a later installment', () => {
    notebook.payInstallment(plan, 1, 100);
    notebook.job(80, '2027-03-05');
    notebook.pay(80, {date: '2027-03-05'});

    expect(overdue()).toBe(0);
  });

  it('takes what is left of a payment for another job', () => {
    notebook.pay(180, {jobId: notebook.job(80, '2027-02-20').id});

    expect(overdue()).toBe(0);
    expect(notebook.planProgress(plan).rows[0].status).toBe('paid');
  });

  it('stays written off when a job is added on the same day', () => {
    notebook.writeOff(300, {date: '2027-02-20'});
    notebook.job(200, '2027-02-20');

    expect(overdue()).toBe(200);
    expect(notebook.planProgress(plan).shownAs).toBe('writtenOff');
  });

  it('takes a correction of the job off the last installment', () => {
    job.amount = 200;

    expect(notebook.ledger).toMatchObject({
      overdue: 100,
      dues: [{dueDate: '2027-03-01'}, {dueDate: '2027-04-01'}],
    });
  });

  it('does not pass its plan to another job when it is deleted', () => {
    notebook.jobs = [];
    notebook.job(800, '2027-06-01', {date: '2027-02-20'});

    expect(overdue()).toBe(0);
  });

  it('is due on its own date again, less what was paid, when the plan is cancelled', () => {
    notebook.payInstallment(plan, 1, 100);
    plan.status = 'cancelled';

    expect(overdue()).toBe(200);
  });

  it('keeps what belongs to installments that have not arrived', () => {
    notebook.installments.pop();

    expect(notebook.ledger.dues).toMatchObject([
      {source: 'job', amount: 100},
      {source: 'installment', amount: 100},
      {source: 'installment', amount: 100},
    ]);
  });
});

describe('a plan of 3 × 100 for a job of 500', () => {
  const aLargeJob = () => notebook.job(500, '2027-05-30', {date: '2027-02-01'});

  it('leaves the rest on the old due date', () => {
    notebook.plan([notebook.job(500, '2027-01-01')], 3, 100, '2027-04-01');

    expect(overdue()).toBe(200);
  });

  it('does not count a down payment towards the installments', () => {
    const job = aLargeJob();
    notebook.pay(200);
    notebook.plan([job], 3, 100, '2027-03-01');

    expect(overdue()).toBe(100);
  });

  it('does not count a down payment for the job that is typed after the plan', () => {
    const job = aLargeJob();
    notebook.plan([job], 3, 100, '2027-03-01');
    notebook.pay(200, {jobId: job.id});

    expect(overdue()).toBe(100);
  });

  it('takes an earlier payment that is corrected to be for an installment', () => {
    const job = aLargeJob();
    const payment = notebook.pay(100, {date: '2027-02-01'});
    const plan = notebook.plan([job], 3, 100, '2027-03-01');
    payment.installmentId = notebook.installment(plan, 1).id;

    expect(overdue()).toBe(0);
  });
});

describe('a plan that names no jobs', () => {
  it('covers a job entered after it but dated by its first due day', () => {
    const plan = notebook.plan([], 3, 100, '2027-03-01');
    notebook.job(300, '2027-02-01');
    notebook.payInstallment(plan, 1, 100);

    expect(overdue()).toBe(0);
  });

  it('keeps covering its job when an older one is entered afterwards', () => {
    notebook.job(300, '2027-01-01');
    notebook.plan([], 3, 100, '2027-04-01');
    notebook.job(200, null, {date: '2026-12-01'});

    expect(overdue()).toBe(0);
  });

  it('is not reopened by a new job after it was paid off without links', () => {
    notebook.job(300, '2027-01-01');
    notebook.plan([], 3, 100, '2027-03-01');
    notebook.pay(300, {date: '2027-03-01'});
    const {id} = notebook.job(200, '2027-06-01', {date: '2027-03-08'});

    expect(notebook.ledger.dues).toMatchObject([{id, amount: 200}]);
  });
});

describe('a job of 600 on a plan of 6 × 100 from 1 January, with the first paid', () => {
  let job, plan;
  beforeEach(() => {
    job = notebook.job(600, '2027-01-01');
    plan = notebook.plan([job], 6, 100, '2027-01-01');
    notebook.payInstallment(plan, 1, 100);
  });

  describe('and the second, beside a plan of 3 × 50 for another job', () => {
    beforeEach(() => {
      notebook.payInstallment(plan, 2, 100);
      notebook.plan([notebook.job(150, '2027-02-10')], 3, 50, '2027-03-01');
    });

    it('is overdue on both plans', () => {
      expect(overdue()).toBe(150);
    });

    it('is up to date after one payment for both', () => {
      notebook.pay(150, {date: '2027-03-01'});

      expect(overdue()).toBe(0);
    });
  });

  it('is rescheduled by a new plan for the same job', () => {
    notebook.plan([job], 5, 100, '2027-04-01');

    expect(overdue()).toBe(0);
  });

  it('rolls an overpayment onwards, past an earlier installment that is short', () => {
    notebook.payInstallment(plan, 2, 60);
    notebook.payInstallment(plan, 3, 240);

    expect(overdue()).toBe(40);
  });
});
