import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {progressByJob} from './jobProgress';

it('tells what is open on each job, paying the oldest first', () => {
  const jobs = ['2027-02-01', '2027-03-01', '2027-04-01'].map(dueDate =>
    aJob({amount: 100, dueDate}),
  );

  const byJob = progressByJob(
    aLedger({jobs, payments: [aPayment({amount: 130})]}),
    TODAY,
  );

  expect(jobs.map(job => byJob.get(job.id))).toEqual([
    {status: 'paid', open: 0},
    {status: 'overdue', open: 70},
    {status: 'open', open: 100},
  ]);
});

describe('a job that was split into installments', () => {
  const job = aJob({amount: 300});
  const plan = aPlan({total: 300});
  const records = {
    jobs: [job],
    plans: [plan],
    installments: installmentsFor(plan),
  };

  it('is not called paid while they are open', () => {
    expect(progressByJob(aLedger(records), TODAY).get(job.id)?.status).toBe(
      'inPlan',
    );
  });

  it('is paid once they are', () => {
    const ledger = aLedger({...records, payments: [aPayment({amount: 300})]});

    expect(progressByJob(ledger, TODAY).get(job.id)?.status).toBe('paid');
  });
});
