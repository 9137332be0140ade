import {LIMITS} from '../../../domain/records/limits';
import type {Collection} from '../../../domain/records/records';
import type {Translate} from '../../../i18n/i18n';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type BackupProblem =
  | {cause: 'tooLarge' | 'empty' | 'unreadable'}
  | {cause: 'foreign' | 'encoding' | 'damaged' | 'newer'}
  | {cause: 'badHeader'; field: string}
  | {cause: 'missingList'; collection: Collection}
  /** `position` counts from 1 within the collection. */
  | {
      cause: 'badRecord' | 'duplicate';
      collection: Collection;
      position: number;
      field: string;
    };

/** Why a file cannot be restored. */
export class BackupRefusal extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.cause);
  }
}

export function describeProblem(problem: BackupProblem, t: Translate): string {
  const list =
    'collection' in problem
      ? t(`backup.collections.${problem.collection}`)
      : '';
  return t(`backup.refused.${problem.cause}`, {
    replace: {
      ...problem,
      list,
      megabytes: LIMITS.backupBytes / BYTES_PER_MEGABYTE,
    },
  });
}
