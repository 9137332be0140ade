import {collectionsWith} from '../../../domain/records/collections';
import {COLLECTIONS, type Collection} from '../../../domain/records/records';
import type {Formatter} from '../../../i18n/format';
import type {Translate} from '../../../i18n/i18n';
import type {Backup} from '../file/format';
import {OUTCOMES, type Outcome, type Tally} from './RestorePlan';

export interface PreviewRow {
  collection: Collection;
  label: string;
  /** "12 in the backup" */
  holds: string;
  /** "3 to add". Only those that come up. */
  outcomes: {outcome: Outcome; text: string}[];
}

export interface RestorePreview {
  /** When the backup was made. */
  title: string;
  rows: PreviewRow[];
  changesNothing: boolean;
}

/** What a backup holds and what restoring it will change, in the user's language. */
export function describeRestore(
  backup: Backup,
  tally: Tally,
  t: Translate,
  format: Formatter,
): RestorePreview {
  function rowFor(collection: Collection): PreviewRow | null {
    const held = backup.liveCounts[collection];
    const counts = tally[collection];
    const outcomes = OUTCOMES.filter(outcome => counts[outcome] > 0).map(
      outcome => ({
        outcome,
        text: t(`backup.outcomes.${outcome}`, {
          number: format.count(counts[outcome]),
        }),
      }),
    );
    if (held === 0 && outcomes.length === 0) return null;
    return {
      collection,
      label: t(`backup.collections.${collection}`),
      holds: t('backup.restore.holds', {number: format.count(held)}),
      outcomes,
    };
  }

  // Customers and their records come first, since the user looks for those.
  const collections = new Set<Collection>([
    'customers',
    ...collectionsWith('deletedWithCustomer'),
    ...COLLECTIONS,
  ]);
  const rows = [...collections].flatMap(collection => rowFor(collection) ?? []);
  return {
    title: t('backup.restore.madeAt', {
      date: format.dateTime(backup.exportedAt),
    }),
    rows,
    changesNothing: !rows.some(willChange),
  };
}

export function willChange({outcomes}: PreviewRow): boolean {
  return outcomes.some(({outcome}) => outcome !== 'kept');
}
