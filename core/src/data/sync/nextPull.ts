import type {PullReply} from '../../contract/sync';
import {COLLECTIONS, type Collection} from '../../domain/records/records';
import type {Position} from './PositionStore';

export interface Pull {
  since: number;
  collections: Collection[];
  /** The cursor at which these collections are level with the next ones. */
  until: number;
}

const WITHOUT_FEED = COLLECTIONS.filter(name => name !== 'activities');

/** Of about equal size, since a book has about as many payments as jobs. */
export const HALVES: Collection[][] = [
  ['payments'],
  WITHOUT_FEED.filter(name => name !== 'payments'),
];

/** The first download leaves the activity feed until last. */
function wantedAt({lastSyncedAt}: Position): Collection[] {
  return lastSyncedAt === null ? WITHOUT_FEED : COLLECTIONS;
}

/** Asks for those of the collections that are furthest behind. */
export function nextPull(position: Position, among = wantedAt(position)): Pull {
  const cursorOf = (name: Collection): number => position.cursors[name] ?? 0;
  const since = Math.min(...among.map(cursorOf));
  return {
    since,
    collections: among.filter(name => cursorOf(name) === since),
    until: Math.min(...among.map(cursorOf).filter(cursor => cursor > since)),
  };
}

/** Collections that catch up stop where the others are, so that one pull serves them all from then on. */
export function positionAfter(
  position: Position,
  page: PullReply,
  {collections, until} = nextPull(position),
): Position {
  const cursors = {...position.cursors};
  for (const name of collections) cursors[name] = Math.min(page.cursor, until);
  const isUpToDate =
    !page.more &&
    wantedAt(position).every(name => cursors[name] === page.cursor);
  return {
    ...position,
    cursors,
    lastSyncedAt: isUpToDate ? page.serverTime : position.lastSyncedAt,
  };
}
