import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

// Today is 10 March 2027, and records are entered in the order they are built.

describe('without a plan', () => {
  it('counts the unpaid part of a job due yesterday as overdue', () => {
    const ledger = aLedger({
      jobs: [aJob({amount: 500, dueDate: '2027-03-09'})],
      payments: [aPayment({amount: 200})],
    });

    expect(ledger).toMatchObject({overdue: 300, overdueSince: '2027-03-09'});
  });

  it('turns a job overdue only when its due day has passed', () => {
    const jobs = [aJob({amount: 500, dueDate: '2027-03-10'})];

    expect(aLedger({jobs}, '2027-03-10').overdue).toBe(0);
    expect(aLedger({jobs}, '2027-03-11').overdue).toBe(500);
  });

  it('does not hold a paid job against a returning customer', () => {
    const ledger = aLedger({
      jobs: [
        aJob({amount: 500, dueDate: '2027-02-01'}),
        aJob({amount: 200, date: '2027-03-08', dueDate: '2027-04-01'}),
      ],
      payments: [aPayment({amount: 500})],
    });

    expect(ledger).toMatchObject({balance: 200, overdue: 0});
  });

  it('settles the job that a payment names before an older one', () => {
    const older = aJob({
      amount: 500,
      date: '2027-03-01',
      dueDate: '2027-04-01',
    });
    const newer = aJob({amount: 80, date: '2027-03-02', dueDate: '2027-03-05'});
    const payments = [aPayment({amount: 80, jobId: newer.id})];

    expect(aLedger({jobs: [older, newer], payments}).overdue).toBe(0);
  });

  it('treats money for a deleted job as unlinked', () => {
    const jobs = [aJob({amount: 500, dueDate: '2027-02-01'})];
    const payments = [aPayment({amount: 200, jobId: aJob().id})];

    expect(aLedger({jobs, payments}).overdue).toBe(300);
  });

  it('lets a write-off settle a debt', () => {
    const jobs = [aJob({amount: 500, dueDate: '2027-01-01'})];
    const payments = [
      aPayment({amount: 450}),
      aPayment({amount: 50, kind: 'write_off'}),
    ];

    expect(aLedger({jobs, payments}).overdue).toBe(0);
  });

  it('lists the earliest due first, and those with no date last', () => {
    const jobs = [null, '2027-05-01', '2027-04-01'].map(dueDate =>
      aJob({dueDate}),
    );

    expect(aLedger({jobs}).dues.map(due => due.dueDate)).toEqual([
      '2027-04-01',
      '2027-05-01',
      null,
    ]);
  });
});

describe('with a plan, of 3 × 100 monthly from 1 March unless stated', () => {
  const oldJob = (amount = 300) => aJob({amount, dueDate: '2027-01-01'});

  function split(job = oldJob(), plan = aPlan({total: 300})) {
    return {jobs: [job], plans: [plan], installments: installmentsFor(plan)};
  }

  it('is not overdue while the installments are kept', () => {
    const records = split();
    const payments = [
      aPayment({amount: 100, installmentId: records.installments[0]!.id}),
    ];

    expect(aLedger({...records, payments}).overdue).toBe(0);
  });

  it('is overdue by the missed installment alone', () => {
    expect(aLedger(split()).overdue).toBe(100);
  });

  it('gives unlinked money to an installment before a newer job', () => {
    const records = split();
    const payments = [aPayment({amount: 100, date: '2027-03-01'})];
    records.jobs.push(
      aJob({amount: 200, date: '2027-03-08', dueDate: '2027-04-01'}),
    );

    expect(aLedger({...records, payments}).overdue).toBe(0);
  });

  it('gives unlinked money to a job before a later installment', () => {
    const records = split();
    const first = aPayment({
      amount: 100,
      installmentId: records.installments[0]!.id,
    });
    records.jobs.push(
      aJob({amount: 80, date: '2027-03-05', dueDate: '2027-03-05'}),
    );
    const payments = [first, aPayment({amount: 80, date: '2027-03-05'})];

    expect(aLedger({...records, payments}).overdue).toBe(0);
  });

  it('takes a correction of the job off the last installment', () => {
    const ledger = aLedger(split(oldJob(200)));

    expect(ledger.overdue).toBe(100);
    expect(ledger.dues.map(due => due.dueDate)).toEqual([
      '2027-03-01',
      '2027-04-01',
    ]);
  });

  it('does not count a down payment towards the installments', () => {
    const job = aJob({amount: 500, dueDate: '2027-05-30'});
    const payments = [aPayment({amount: 200})];

    expect(aLedger({...split(job), payments}).overdue).toBe(100);
  });

  it('leaves what the plan does not cover on its old due date', () => {
    const records = split(
      oldJob(500),
      aPlan({total: 300, firstDue: '2027-04-01'}),
    );

    expect(aLedger(records).overdue).toBe(200);
  });

  it('covers a job entered after the plan but dated by its first due day', () => {
    const plan = aPlan({total: 300});

    expect(aLedger(split(oldJob(), plan)).overdue).toBe(100);
  });

  it('is not reopened by a new job after it was paid off without links', () => {
    const records = split();
    const payments = [aPayment({amount: 300})];
    const newJob = aJob({
      amount: 200,
      date: '2027-03-08',
      dueDate: '2027-06-01',
    });
    records.jobs.push(newJob);

    expect(aLedger({...records, payments}).dues).toMatchObject([
      {id: newJob.id, amount: 200},
    ]);
  });

  it('does not move money paid ahead on the plan to a later job', () => {
    const records = split(
      oldJob(),
      aPlan({total: 300, firstDue: '2027-04-01'}),
    );
    const payments = [aPayment({amount: 200, date: '2027-03-01'})];
    records.jobs.push(
      aJob({amount: 150, date: '2027-03-08', dueDate: '2027-03-08'}),
    );

    expect(aLedger({...records, payments}).dues).toMatchObject([
      {dueDate: '2027-03-08', amount: 150},
      {dueDate: '2027-06-01', amount: 100},
    ]);
  });

  it('is no more overdue when an offline phone brings the payment that paid it off', () => {
    const records = split(
      oldJob(),
      aPlan({total: 300, firstDue: '2027-04-01'}),
    );
    const known = aPayment({amount: 200});
    const late = aPayment({amount: 100});
    records.jobs.push(
      aJob({amount: 150, date: '2027-03-08', dueDate: '2027-03-08'}),
    );

    expect(aLedger({...records, payments: [known, late]}).overdue).toBe(
      aLedger({...records, payments: [known]}).overdue,
    );
  });

  it('keeps covering its job when an older one is entered afterwards', () => {
    const records = split(
      oldJob(),
      aPlan({total: 300, firstDue: '2027-04-01'}),
    );
    const forgotten = aJob({amount: 200, date: '2026-12-01'});
    records.jobs.push(forgotten);

    expect(aLedger(records).overdue).toBe(0);
  });

  it('returns a job to its own date when its plan is cancelled, even after a completed plan', () => {
    const first = split();
    const payoff = aPayment({
      amount: 300,
      installmentId: first.installments[0]!.id,
    });
    const job = aJob({amount: 600, date: '2027-02-20', dueDate: '2027-03-05'});
    const second = split(job, aPlan({total: 600, status: 'cancelled'}));
    const part = aPayment({
      amount: 200,
      installmentId: second.installments[0]!.id,
    });

    const ledger = aLedger({
      jobs: [...first.jobs, job],
      plans: [...first.plans, ...second.plans],
      installments: [...first.installments, ...second.installments],
      payments: [payoff, part],
    });

    expect(ledger.dues).toMatchObject([
      {id: job.id, dueDate: '2027-03-05', amount: 400},
    ]);
  });

  it('follows the newer of two plans made on offline phones', () => {
    const records = split();
    const newer = aPlan({total: 300, firstDue: '2027-04-01'});
    records.plans.unshift(newer);
    records.installments.push(...installmentsFor(newer));

    expect(aLedger(records).dues[0]).toMatchObject({
      dueDate: '2027-04-01',
      amount: 100,
    });
  });

  it('keeps on the job what belongs to installments that have not arrived', () => {
    const records = split();
    records.installments.pop();

    expect(aLedger(records).dues).toMatchObject([
      {source: 'job', amount: 100},
      {source: 'installment', amount: 100},
      {source: 'installment', amount: 100},
    ]);
  });
});
