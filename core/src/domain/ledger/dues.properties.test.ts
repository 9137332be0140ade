import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {jobsOf} from '../installments/plans';
import {
  FREQUENCIES,
  type Installment,
  type InstallmentPlan,
  type Job,
  type Payment,
} from '../records/records';
import {addDays} from '../values/days';
import {sumOf} from '../values/money';
import {progressByJob} from './jobProgress';

fc.configureGlobal({seed: 2027, numRuns: 500});

// Few amounts and days, so that ties and exact payoffs come up often.
const amount = fc.integer({min: 1, max: 8}).map(count => count * 50);
const dayFrom = (min: number) =>
  fc.integer({min, max: 6}).map(weeks => addDays(TODAY, weeks * 7));
const link = fc.option(fc.nat(5), {freq: 2});

const job = fc.record({
  amount,
  date: dayFrom(-6),
  kind: fc.constantFrom('work', 'work', 'work', 'opening', 'refund'),
  dueInDays: fc.option(fc.constantFrom(0, 7, 30)),
});
const payment = fc.record({
  amount,
  date: dayFrom(-6),
  kind: fc.constantFrom('payment', 'payment', 'write_off'),
  job: link,
  installment: link,
});
const plan = fc.record({
  jobs: fc.uniqueArray(fc.nat(3), {maxLength: 3}),
  total: amount.map(value => value * 2),
  count: fc.integer({min: 2, max: 4}),
  frequency: fc.constantFrom(...FREQUENCIES),
  firstDue: dayFrom(-6),
  status: fc.constantFrom('active', 'active', 'cancelled'),
});
const step = fc.oneof(
  {weight: 3, arbitrary: fc.record({job})},
  {weight: 2, arbitrary: fc.record({payment})},
  {weight: 1, arbitrary: fc.record({plan})},
);

type ValueOf<A> = A extends fc.Arbitrary<infer Value> ? Value : never;

interface Records {
  jobs: Job[];
  payments: Payment[];
  plans: InstallmentPlan[];
  installments: Installment[];
}

function enter(records: Records, next: ValueOf<typeof step>): Records {
  const {jobs, payments, plans, installments} = records;
  if ('job' in next) {
    const {dueInDays, ...fields} = next.job;
    const dueDate = dueInDays === null ? null : addDays(fields.date, dueInDays);
    return {...records, jobs: [...jobs, aJob({...fields, dueDate})]};
  }
  if ('payment' in next) {
    const {job, installment, ...fields} = next.payment;
    const installmentId = installments[installment ?? -1]?.id ?? null;
    const jobId = installmentId ? null : (jobs[job ?? -1]?.id ?? null);
    return {
      ...records,
      payments: [...payments, aPayment({...fields, jobId, installmentId})],
    };
  }
  const {jobs: ticked, ...terms} = next.plan;
  const jobIds = ticked.flatMap(index => jobs[index]?.id ?? []);
  const made = aPlan({...terms, jobIds});
  return {
    ...records,
    plans: [...plans, made],
    installments: [...installments, ...installmentsFor(made)],
  };
}

const history = fc
  .array(step, {maxLength: 14, size: 'max'})
  .map(steps =>
    steps.reduce(enter, {jobs: [], payments: [], plans: [], installments: []}),
  );

it('has dues that add up to the balance, or to nothing for a credit', () => {
  fc.assert(
    fc.property(history, records => {
      const {dues, balance} = aLedger(records);

      expect(sumOf(dues)).toBe(Math.max(balance, 0));
    }),
  );
});

it('never raises the overdue amount on a payment, whatever its date', () => {
  fc.assert(
    fc.property(history, payment, (records, payment) => {
      const after = aLedger(enter(records, {payment}));

      expect(after.overdue).toBeLessThanOrEqual(aLedger(records).overdue);
    }),
  );
});

it("changes no other due on today's new job, unless a plan covers it", () => {
  fc.assert(
    fc.property(history, job, (records, job) => {
      const untilToday = {
        ...records,
        jobs: records.jobs.filter(({date}) => date <= TODAY),
        payments: records.payments.filter(({date}) => date <= TODAY),
      };
      const after = enter(untilToday, {
        job: {...job, kind: 'work', date: TODAY},
      });
      const added = after.jobs.at(-1);
      fc.pre(after.plans.every(plan => !jobsOf(after, plan).includes(added)));

      const others = aLedger(after).dues.filter(due => due.id !== added.id);

      expect(others).toEqual(aLedger(untilToday).dues);
    }),
  );
});

it('leaves as much on the jobs as the dues add up to', () => {
  fc.assert(
    fc.property(history, records => {
      const left = [...progressByJob(records, TODAY).values()].map(
        ({open, onPlans}) => ({amount: open + onPlans}),
      );

      expect(sumOf(left)).toBe(sumOf(aLedger(records).dues));
    }),
  );
});

it('finds the same dues whatever order the records arrived in', () => {
  fc.assert(
    fc.property(history, records => {
      const backwards = Object.fromEntries(
        Object.entries(records).map(([name, list]) => [
          name,
          [...list].reverse(),
        ]),
      );

      expect(aLedger(backwards).dues).toEqual(aLedger(records).dues);
    }),
  );
});
