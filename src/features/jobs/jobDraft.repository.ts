import type {LocalDatabase} from '@ustapad/core/data/db/LocalDatabase';

import type {AppRoutes} from '@navigation/routes';

const KEY = 'jobDraft';

/** All that is needed to open Job Edit again as it was left. */
export type JobDraft = AppRoutes['JobEdit'] &
  Required<Omit<AppRoutes['JobEdit'], 'forVisit'>>;

export function readJobDraft(db: LocalDatabase): Promise<JobDraft | null> {
  return db.storage.read<JobDraft>(KEY);
}

export function writeJobDraft(
  db: LocalDatabase,
  draft: JobDraft,
): Promise<void> {
  return db.storage.write(KEY, draft);
}

export function removeJobDraft(db: LocalDatabase): Promise<void> {
  return db.storage.removeMany([KEY]);
}
