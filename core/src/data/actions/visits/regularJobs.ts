import type {Day, Id} from '../../../domain/records/fields';
import {
  isLive,
  type FieldsOf,
  type RegularJob,
} from '../../../domain/records/records';
import {addDays} from '../../../domain/values/days';
import {openVisitOf, type Visit} from '../../../domain/visits/openVisits';
import {plannedDayAfter} from '../../../domain/visits/plannedDayAfter';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';

export type RegularJobTerms = Pick<
  RegularJob,
  'customerId' | 'description' | 'price' | 'every' | 'unit' | 'time' | 'note'
> & {
  nextDay: Day;
  /** What months are counted from, if that is earlier than `nextDay`. */
  firstDay?: Day;
};

export function newRegularJob({
  nextDay,
  firstDay = nextDay,
  ...terms
}: RegularJobTerms): FieldsOf<'regularJobs'> {
  return {
    ...terms,
    status: 'active',
    visitNo: 1,
    firstDay,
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
  return db.save(edit => writeRegularJob(edit, id, terms));
}

/** A new next day, or a new unit, starts the rhythm again from that day. */
export function writeRegularJob(
  edit: Edit,
  id: Id,
  terms: RegularJobTerms,
): void {
  const job = edit.find('regularJobs', id);
  if (!job) {
    edit.create('regularJobs', newRegularJob(terms), id);
    return;
  }
  const {day, visitNo} = visitOf(edit, job);
  const {status, firstDay} = job;
  edit.put(
    'regularJobs',
    terms.nextDay === day && terms.unit === job.unit
      ? {...job, ...terms, firstDay}
      : {...job, ...newRegularJob(terms), status, visitNo},
  );
}

/** A job that resumes does so on its first day from today, so the pause leaves no missed visit. */
export function setRegularJobStatus(
  db: LocalDatabase,
  id: Id,
  status: RegularJob['status'],
): Promise<void> {
  return db.save(edit => {
    const job = {...edit.get('regularJobs', id), status};
    const {today} = edit.book;
    const {day, plannedDay, visitNo} = visitOf(edit, job);
    edit.put(
      'regularJobs',
      status === 'active' && day < today
        ? {
            ...job,
            visitNo,
            plannedDay: plannedDayAfter(job, plannedDay, addDays(today, -1)),
            movedTo: null,
          }
        : job,
    );
  });
}

function visitOf(edit: Edit, job: RegularJob): Visit {
  return openVisitOf(
    job,
    edit.recordsOf(job.customerId).closedVisits.filter(isLive),
  );
}
