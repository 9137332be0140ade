import type {Settings} from '../../../domain/records/records';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {changeSettings, updateSettings} from './settings';

export function finishSetUp(
  db: LocalDatabase,
  answers: Partial<Settings>,
): Promise<void> {
  return db.save(edit =>
    changeSettings(edit, {...answers, setUpAnsweredAt: edit.now}),
  );
}

/** Keeps the settings as they are. Resolves to a function that undoes it. */
export async function putOffSetUp(
  db: LocalDatabase,
): Promise<() => Promise<void>> {
  await finishSetUp(db, {});
  return () => updateSettings(db, {setUpAnsweredAt: null});
}
