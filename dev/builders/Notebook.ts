import {
  progressOfPlans,
  type PlanProgress,
} from '@ustapad/core/domain/installments/planProgress';
import {installmentsOf} from '@ustapad/core/domain/installments/plans';
import {
  progressByJob,
  type JobProgress,
} from '@ustapad/core/domain/ledger/jobProgress';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Day, Money} from '@ustapad/core/domain/records/fields';
import type {
  Installment,
  InstallmentPlan,
  Job,
  Payment,
} from '@ustapad/core/domain/records/records';

import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from './records';

/** One customer's entries, in the order that a test types them. To correct one, change what it returned. */
export class Notebook {
  jobs: Job[] = [];
  payments: Payment[] = [];
  plans: InstallmentPlan[] = [];
  installments: Installment[] = [];

  /** Dated its due day, unless `fields` say otherwise. */
  job(amount: Money, dueDate: Day | null, fields: Partial<Job> = {}): Job {
    const job = aJob({amount, dueDate, date: dueDate ?? TODAY, ...fields});
    this.jobs.push(job);
    return job;
  }

  opening(amount: Money): Job {
    return this.job(amount, null, {kind: 'opening'});
  }

  pay(amount: Money, fields: Partial<Payment> = {}): Payment {
    const payment = aPayment({amount, date: TODAY, ...fields});
    this.payments.push(payment);
    return payment;
  }

  writeOff(amount: Money, fields: Partial<Payment> = {}): Payment {
    return this.pay(amount, {...fields, kind: 'write_off'});
  }

  /** Monthly. */
  plan(
    jobs: Job[],
    count: number,
    each: Money,
    firstDue: Day,
  ): InstallmentPlan {
    const jobIds = jobs.map(job => job.id);
    const plan = aPlan({jobIds, count, total: count * each, firstDue});
    this.plans.push(plan);
    this.installments.push(...installmentsFor(plan));
    return plan;
  }

  /** Paid on its due day, or today if that is still to come. */
  payInstallment(plan: InstallmentPlan, seq: number, amount: Money): Payment {
    const {id, dueDate} = this.installment(plan, seq);
    return this.pay(amount, {
      installmentId: id,
      date: dueDate < TODAY ? dueDate : TODAY,
    });
  }

  installment(plan: InstallmentPlan, seq: number): Installment {
    return installmentsOf(this, plan)[seq - 1] as Installment;
  }

  get ledger(): Ledger {
    const {jobs, payments, plans, installments} = this;
    return aLedger({jobs, payments, plans, installments});
  }

  jobProgress(job: Job): JobProgress | undefined {
    return progressByJob(this, TODAY).get(job.id);
  }

  planProgress({id}: InstallmentPlan): PlanProgress | undefined {
    return progressOfPlans(this, TODAY).find(({plan}) => plan.id === id);
  }
}
