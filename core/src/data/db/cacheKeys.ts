import type {Id} from '../../domain/records/fields';

/** All that is under this prefix can be made again from the records. */
export const CACHE_PREFIX = 'cache/';

/** A random mark, replaced by every write of records. */
export const LAST_WRITE_KEY = `${CACHE_PREFIX}lastWrite`;
export const HEAD_KEY = `${CACHE_PREFIX}head`;
export const FEED_COUNTS_KEY = `${CACHE_PREFIX}feedCounts`;

/** A fixed number of keys can be read without listing them, which a phone can only do for all its keys at once. */
const SHARD_COUNT = 64;

export const SHARDS = Array.from({length: SHARD_COUNT}, (_, shard) => shard);

export function shardOf(customerId: Id): number {
  return parseInt(customerId.slice(-2), 16) % SHARD_COUNT;
}

export function shardKey(shard: number): string {
  return `${CACHE_PREFIX}${shard}/customers`;
}

export function recordIdsKey(customerId: Id): string {
  return `${CACHE_PREFIX}${shardOf(customerId)}/recordIds/${customerId}`;
}

export function feedIdsKey(month: string, page: number): string {
  return `${CACHE_PREFIX}feedIds/${month}/${page}`;
}
