import type {Day, Id} from '../../../domain/records/fields';
import {
  isLive,
  type FieldsOf,
  type Job,
  type RegularJob,
} from '../../../domain/records/records';
import {addDays} from '../../../domain/values/days';
import {openVisitOf} from '../../../domain/visits/openVisits';
import {plannedDayAfter} from '../../../domain/visits/plannedDayAfter';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';

type Schedule = Pick<
  RegularJob,
  'firstDay' | 'visitNo' | 'plannedDay' | 'movedTo'
>;

export type RegularJobTerms = Omit<FieldsOf<'regularJobs'>, keyof Schedule> & {
  nextDay: Day;
};

export type Repetition = Pick<
  RegularJob,
  'id' | 'every' | 'unit' | 'firstDay'
> & {nextDay: Day};

export function newRegularJob({
  nextDay,
  ...terms
}: RegularJobTerms): FieldsOf<'regularJobs'> {
  return {
    ...terms,
    firstDay: nextDay,
    visitNo: 1,
    plannedDay: nextDay,
    movedTo: null,
  };
}

/** Adds the regular job, or changes the one with this id. `deleteRecord` ends it. */
export function saveRegularJob(
  db: LocalDatabase,
  id: Id,
  terms: RegularJobTerms,
): Promise<void> {
  return db.save(edit => {
    const job = edit.find('regularJobs', id);
    if (job)
      edit.put('regularJobs', {
        ...job,
        ...terms,
        ...rescheduled(edit, job, terms),
      });
    else edit.create('regularJobs', newRegularJob(terms), id);
  });
}

export function repeatJob(
  edit: Edit,
  {
    customerId,
    description,
    amount,
  }: Pick<Job, 'customerId' | 'description' | 'amount'>,
  {id, firstDay, ...rhythm}: Repetition,
): void {
  const fields = newRegularJob({
    ...rhythm,
    customerId,
    description,
    price: amount,
    time: null,
    note: null,
    status: 'active',
  });
  edit.save('regularJobs', id, {...fields, firstDay});
}

function rescheduled(
  edit: Edit,
  job: RegularJob,
  terms: RegularJobTerms,
): Partial<Schedule> {
  const {today} = edit.book;
  const {nextDay} = terms;
  const closed = edit.recordsOf(job.customerId).closedVisits.filter(isLive);
  const {day, plannedDay, visitNo} = openVisitOf(job, closed);
  // A new day or unit starts the rhythm again.
  if (nextDay !== day || terms.unit !== job.unit)
    return {firstDay: nextDay, visitNo, plannedDay: nextDay, movedTo: null};

  const isResumed = job.status === 'paused' && terms.status === 'active';
  if (!isResumed || day >= today) return {};
  // The days that passed during a pause are not missed visits.
  const firstFromToday = plannedDayAfter(
    {...job, ...terms},
    plannedDay,
    addDays(today, -1),
  );
  return {visitNo, plannedDay: firstFromToday, movedTo: null};
}
