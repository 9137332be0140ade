import {expect, vi} from 'vitest';

import type {Answer, HttpDevice} from './HttpDevice';
import type {StandInApp} from './standInApp';

// Less than the pull's own wait, so that a missed wakeup fails the test.
const PATIENCE = {timeout: 20_000, interval: 10};

/** The answer to a pull that was already waiting when `act` ran. */
export async function pullDuring(
  {store}: StandInApp,
  device: HttpDevice,
  act: () => Promise<unknown>,
  sender?: string,
): Promise<Answer> {
  const {cursor} = await device.pull();
  const reads = vi.spyOn(store.books, 'readPage');
  const route = `GET /sync?since=${cursor}&wait=25`;
  const answer = device.call(sender ? `${route}&sender=${sender}` : route);
  await vi.waitFor(() => expect(reads).toHaveResolved(), PATIENCE);
  reads.mockRestore();
  const both = Promise.all([answer, act()]);
  const [result] = await vi.waitFor(() => both, PATIENCE);
  return result;
}
