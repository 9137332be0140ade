import {LIMITS} from '../records/limits';
import type {Collection, FieldsOf} from '../records/records';

type FieldName<C extends Collection> = keyof FieldsOf<C> & string;

/** Fields that only make sense together. An edit to one stamps them all, so a merge never mixes them. */
const CHANGE_TOGETHER: {[C in Collection]?: FieldName<C>[][]} = {
  settings: [['sortCode', 'accountNumber']],
  jobs: [['amount', 'lines']],
  customers: [['nextAppointmentAt', 'appointmentPurpose', 'appointmentNo']],
  regularJobs: [
    ['every', 'unit'],
    ['firstDay', 'visitNo', 'plannedDay', 'movedTo'],
  ],
  payments: [['jobId', 'installmentId']],
  installmentPlans: [['jobIds', 'total', 'count', 'frequency', 'firstDue']],
};

/** Lists whose members are added and removed one by one, with the most that each may hold. */
const SETS: {[C in Collection]?: {[Name in FieldName<C>]?: number}} = {
  customers: {tagIds: LIMITS.tagsPerCustomer},
  jobs: {photoKeys: LIMITS.photosPerJob},
};

/** These fields, and those that change together with any of them. */
export function withCompanions(
  collection: Collection,
  fields: readonly string[],
): string[] {
  const groups: string[][] = CHANGE_TOGETHER[collection] ?? [];
  return fields.concat(
    ...groups.filter(group => group.some(field => fields.includes(field))),
  );
}

/** Undefined for a field that is not a set. */
export function setLimitOf(
  collection: Collection,
  field: string,
): number | undefined {
  const limits: Partial<Record<string, number>> = SETS[collection] ?? {};
  return limits[field];
}
