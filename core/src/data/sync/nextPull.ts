import type {PullReply} from '../../contract/sync';
import {COLLECTIONS, type Collection} from '../../domain/records/records';
import type {Position} from './PositionStore';

export interface Pull {
  since: number;
  collections: Collection[];
  /** The cursor at which these collections are level with the next ones. */
  until: number;
}

/** Asks for the collections that are furthest behind. The first download leaves the activity feed until last. */
export function nextPull({cursors, lastSyncedAt}: Position): Pull {
  const cursorOf = (collection: Collection): number => cursors[collection] ?? 0;
  const wanted = COLLECTIONS.filter(
    collection => lastSyncedAt !== null || collection !== 'activities',
  );
  const since = Math.min(...wanted.map(cursorOf));
  return {
    since,
    collections: wanted.filter(collection => cursorOf(collection) === since),
    until: Math.min(...wanted.map(cursorOf).filter(cursor => cursor > since)),
  };
}

/** Collections that catch up stop where the others are, so that one pull serves them all from then on. */
export function positionAfter(position: Position, page: PullReply): Position {
  const {collections, until} = nextPull(position);
  const cursors = {...position.cursors};
  for (const collection of collections)
    cursors[collection] = Math.min(page.cursor, until);
  return {
    ...position,
    cursors,
    lastSyncedAt: page.more ? position.lastSyncedAt : page.serverTime,
  };
}
