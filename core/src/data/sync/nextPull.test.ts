import {expect, it} from 'vitest';

import {COLLECTIONS} from '../../domain/records/records';
import {HALVES, nextPull, positionAfter} from './nextPull';

const newPhone = {cursors: {}, lastSyncedAt: null};
const lastPage = cursor => ({
  cursor,
  more: false,
  serverTime: '2027-03-10T09:00:00.000Z',
});

it('leaves the activity feed out of the first download', () => {
  expect(nextPull(newPhone).collections).not.toContain('activities');
});

it('then reads the feed alone, from the start', () => {
  expect(nextPull(positionAfter(newPhone, lastPage(50)))).toMatchObject({
    since: 0,
    collections: ['activities'],
  });
});

it('skips nothing that was written while one collection caught up', () => {
  const withoutFeed = positionAfter(newPhone, lastPage(50));

  expect(nextPull(positionAfter(withoutFeed, lastPage(60)))).toMatchObject({
    since: 50,
    collections: COLLECTIONS,
  });
});

it('does not finish the first download until its halves are level', () => {
  const [first, second] = HALVES.map(half => nextPull(newPhone, half));
  const half = positionAfter(newPhone, lastPage(50), first);

  const uneven = positionAfter(half, lastPage(60), second);

  expect(uneven.lastSyncedAt).toBeNull();
  expect(positionAfter(uneven, lastPage(60)).lastSyncedAt).not.toBeNull();
});
