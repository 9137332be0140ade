import {Mutex} from 'async-mutex';

import {MAX_PUSH_BYTES, MAX_PUSH_CHANGES} from '../../contract/sync';
import type {AccountApi} from '../api/AccountApi';
import type {LocalDatabase} from '../db/LocalDatabase';
import {collectionIn, idIn} from '../db/recordKeys';
import {slicesOf} from '../scheduling';
import type {PositionStore} from './PositionStore';
import type {QueueItem} from './Queue';

/** The server stores one push while the next is read and travels. */
const PUSHES_AT_ONCE = 2;
const CHANGES_PER_PUSH = MAX_PUSH_CHANGES / PUSHES_AT_ONCE;
/** A character takes at most three bytes in UTF-8; the rest is room for the last record. */
const MAX_PUSH_CHARACTERS = MAX_PUSH_BYTES / 4 / PUSHES_AT_ONCE;

interface Batch {
  items: QueueItem[];
  body: string;
}

/** Sends the queue of records to the server. */
export class Pusher {
  private readonly mutex = new Mutex();

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: AccountApi,
    private readonly position: PositionStore,
  ) {}

  pushAll(signal?: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      while (this.db.recordQueue.hasWaiting) await this.pushWaiting(signal);
    });
  }

  private async pushWaiting(signal?: AbortSignal): Promise<void> {
    const {waiting} = this.db.recordQueue.state.getState();
    const slices = slicesOf([...waiting], CHANGES_PER_PUSH).values();
    // They share the iterator, so each takes the next slice that is free.
    const senders = Array.from({length: PUSHES_AT_ONCE}, async () => {
      for (const slice of slices)
        await this.push(await this.batchFrom(slice), signal);
    });
    // A failure is reported only once nothing is under way.
    await Promise.allSettled(senders);
    await Promise.all(senders);
  }

  /** What does not fit stays in the queue. */
  private async batchFrom(candidates: QueueItem[]): Promise<Batch> {
    const records = await this.db.storage.getMany(
      candidates.map(([key]) => key),
    );
    const changes: string[] = [];
    let characters = 0;
    for (const [key] of candidates) {
      if (characters > MAX_PUSH_CHARACTERS) break;
      // Records are stored as JSON, so they go out without being parsed again.
      const change = `{"collection":"${collectionIn(key)}","record":${records[changes.length]}}`;
      changes.push(change);
      characters += change.length;
    }
    return {
      items: candidates.slice(0, changes.length),
      body: `{"changes":[${changes.join(',')}]}`,
    };
  }

  private async push(
    {items, body}: Batch,
    signal?: AbortSignal,
  ): Promise<void> {
    const reply = await this.api.push(body, signal);
    const refusals = new Map(reply.refused.map(({id, code}) => [id, code]));
    await this.db.storage.exclusively(async () => {
      await this.position.enterEpoch(reply.epoch);
      await this.db.recordQueue.settle(items, key => refusals.get(idIn(key)));
    });
  }
}
