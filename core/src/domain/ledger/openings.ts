import {isLive, type Change, type Job, type Payment} from '../records/records';

interface Entries {
  jobs: readonly Job[];
  payments: readonly Payment[];
}

type Opening = Change<'jobs' | 'payments'>;

/** A debt that was carried over is a job, and a credit is a payment. */
export function openingsOf({jobs, payments}: Entries): Opening[] {
  const entries: Opening[] = [
    ...jobs.map(record => ({collection: 'jobs' as const, record})),
    ...payments.map(record => ({collection: 'payments' as const, record})),
  ];
  return entries.filter(
    ({record}) => record.kind === 'opening' && isLive(record),
  );
}

/** When both customers have an opening balance on the same side, it may be one balance entered twice. */
export function repeatedOpening(
  kept: Entries,
  twin: Entries,
): {original: Opening; repeat: Opening; isSameAmount: boolean} | null {
  const pairs = openingsOf(kept).flatMap(original =>
    openingsOf(twin)
      .filter(({collection}) => collection === original.collection)
      .map(repeat => ({
        original,
        repeat,
        isSameAmount: repeat.record.amount === original.record.amount,
      })),
  );
  return pairs.find(({isSameAmount}) => isSameAmount) ?? pairs[0] ?? null;
}
