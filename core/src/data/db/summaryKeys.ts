import type {Id} from '../../domain/records/fields';

/** All that is under this prefix can be made again from the records. */
export const SUMMARIES_PREFIX = 'summaries/';

/** A random mark, replaced by every write of records. */
export const LAST_WRITE_KEY = `${SUMMARIES_PREFIX}lastWrite`;
export const HEAD_KEY = `${SUMMARIES_PREFIX}head`;

/** A fixed number of keys can be read without listing them, which a phone can only do for all its keys at once. */
const SHARD_COUNT = 64;

export const SHARDS = Array.from({length: SHARD_COUNT}, (_, shard) => shard);

export function shardOf(customerId: Id): number {
  return parseInt(customerId.slice(-2), 16) % SHARD_COUNT;
}

export function shardKey(shard: number): string {
  return `${SUMMARIES_PREFIX}${shard}/customers`;
}

export function recordIdsKey(customerId: Id): string {
  return `${SUMMARIES_PREFIX}${shardOf(customerId)}/recordIds/${customerId}`;
}
