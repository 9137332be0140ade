import type {LocalBook} from '@ustapad/core/data/book/LocalBook';

import type {AppRoutes} from '@navigation/routes';

const KEY = 'jobDraft';

/** All that is needed to open Job Edit again as it was left. */
export type JobDraft = Required<AppRoutes['JobEdit']>;

export function readJobDraft(book: LocalBook): Promise<JobDraft | null> {
  return book.storage.read<JobDraft>(KEY);
}

export function writeJobDraft(book: LocalBook, draft: JobDraft): Promise<void> {
  return book.storage.write(KEY, draft);
}

export function removeJobDraft(book: LocalBook): Promise<void> {
  return book.storage.removeMany([KEY]);
}
