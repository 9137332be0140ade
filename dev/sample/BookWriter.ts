import {
  buildSchedule,
  type PlanTerms,
} from '@ustapad/core/domain/installments/schedule';
import type {Day, Id} from '@ustapad/core/domain/records/fields';
import type {
  Change,
  Collection,
  Customer,
  FieldsOf,
  Installment,
  Job,
  Payment,
  RecordOf,
} from '@ustapad/core/domain/records/records';
import {instantAt} from '@ustapad/core/domain/values/days';

import {type Random, seededRandom} from './random';

type Given<C extends Collection, Needed extends keyof FieldsOf<C>> = Partial<
  FieldsOf<C>
> &
  Pick<FieldsOf<C>, Needed>;

/** Collects made-up records, each stamped as if it was entered on its own day. */
export class BookWriter {
  readonly changes: Change[] = [];
  readonly random: Random;
  private readonly lastEntryOn = new Map<Day, number>();

  /** `entryGapMs` is the longest pause between two entries of one day. */
  constructor(
    seed: number,
    private readonly entryGapMs: number,
  ) {
    this.random = seededRandom(seed);
  }

  add<C extends Collection>(
    collection: C,
    day: Day,
    fields: FieldsOf<C>,
    id: Id = this.random.id(),
  ): RecordOf<C> {
    const at = new Date(this.nextMomentOn(day)).toISOString();
    const record = {
      id,
      ownerId: '',
      createdAt: at,
      updatedAt: at,
      deletedAt: null,
      ...fields,
    } as RecordOf<C>;
    this.changes.push({collection, record} as Change);
    return record;
  }

  customer(day: Day, fields: Given<'customers', 'name'>): Customer {
    return this.add('customers', day, {
      phone: null,
      address: null,
      notes: null,
      groupId: null,
      tagIds: [],
      nextAppointmentAt: null,
      appointmentPurpose: null,
      appointmentNo: null,
      stopOrder: null,
      contactSourceId: null,
      email: null,
      lastChannel: null,
      ...fields,
    });
  }

  job(
    fields: Given<'jobs', 'customerId' | 'date' | 'description' | 'amount'>,
  ): Job {
    return this.add('jobs', fields.date, {
      kind: 'work',
      notes: null,
      dueDate: null,
      photoKeys: [],
      lines: [],
      ...fields,
    });
  }

  payment(
    fields: Given<'payments', 'customerId' | 'date' | 'amount'>,
  ): Payment {
    return this.add('payments', fields.date, {
      kind: 'payment',
      method: 'cash',
      jobId: null,
      installmentId: null,
      note: null,
      receiptNo: null,
      correctedAt: null,
      deviceName: null,
      ...fields,
    });
  }

  plan(customerId: Id, day: Day, terms: PlanTerms): Installment[] {
    const plan = this.add('installmentPlans', day, {
      ...terms,
      customerId,
      jobIds: [],
      status: 'active',
    });
    return buildSchedule(terms).map(row =>
      this.add('installments', day, {...row, planId: plan.id}),
    );
  }

  private nextMomentOn(day: Day): number {
    const last =
      this.lastEntryOn.get(day) ?? Date.parse(instantAt(day, '09:00'));
    const moment = last + this.random.between(1, this.entryGapMs);
    this.lastEntryOn.set(day, moment);
    return moment;
  }
}
