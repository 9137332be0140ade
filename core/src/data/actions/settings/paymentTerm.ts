import {dueDateByTerm, jobsToDate} from '../../../domain/settings/paymentTerm';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {changeSettings, updateSettings} from './settings';

/** Sets the payment term, and dates the open debts by it. Resolves to a function that undoes both. */
export async function dateOpenDebts(
  db: LocalDatabase,
  termDays: number,
): Promise<() => Promise<void>> {
  const book = db.state.getState();
  const {paymentTermDays, termAskedAt} = book.settings;
  const jobIds = jobsToDate(book).map(job => job.id);

  await db.saveEach(jobIds, (edit, id) => {
    const job = edit.get('jobs', id);
    if (job.dueDate === null)
      edit.put('jobs', {...job, dueDate: dueDateByTerm(job.date, termDays)});
  });
  // Last, so that the offer stays if dating is cut off.
  await db.save(edit =>
    changeSettings(edit, {paymentTermDays: termDays, termAskedAt: edit.now}),
  );

  return async function undo() {
    await db.saveEach(jobIds, (edit, id) => {
      const job = edit.get('jobs', id);
      if (job.dueDate === dueDateByTerm(job.date, termDays))
        edit.put('jobs', {...job, dueDate: null});
    });
    await updateSettings(db, {paymentTermDays, termAskedAt});
  };
}

export function leaveDebtsUndated(db: LocalDatabase): Promise<void> {
  return db.save(edit => changeSettings(edit, {termAskedAt: edit.now}));
}
