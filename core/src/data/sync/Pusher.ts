import {Mutex} from 'async-mutex';

import {MAX_PUSH_BYTES, type PushReply} from '../../contract/sync';
import type {Change} from '../../domain/records/records';
import type {AccountApi} from '../api/AccountApi';
import {codeOf} from '../AppError';
import type {LocalDatabase} from '../db/LocalDatabase';
import {collectionIn, idIn} from '../db/recordKeys';
import {BatchSize} from './BatchSize';
import type {PositionStore} from './PositionStore';
import type {QueueItem} from './Queue';

/** A character takes at most three bytes in UTF-8; the rest is room for the last record. */
const MAX_PUSH_CHARACTERS = MAX_PUSH_BYTES / 4;

interface Batch {
  items: QueueItem[];
  changes: Change[];
}

/** Sends the queue of records. What was entered by hand goes ahead of an import. */
export class Pusher {
  private readonly mutex = new Mutex();
  private readonly size = new BatchSize();

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: AccountApi,
    private readonly position: PositionStore,
    private readonly onPushed: () => void,
  ) {}

  pushAll(signal?: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      while (this.db.recordQueue.hasWaiting)
        await this.push(await this.nextBatch(), signal);
      this.size.reset();
    });
  }

  private async nextBatch(): Promise<Batch> {
    const items = this.db.recordQueue.mostUrgent(this.size.value);
    const stored = await this.db.storage.getMany(items.map(([key]) => key));
    const changes: Change[] = [];
    let characters = 0;
    for (const [index, [key]] of items.entries()) {
      if (characters > MAX_PUSH_CHARACTERS) break;
      const json = stored[index] ?? 'null';
      changes.push({collection: collectionIn(key), record: JSON.parse(json)});
      characters += json.length;
    }
    return {items: items.slice(0, changes.length), changes};
  }

  private async push(
    {items, changes}: Batch,
    signal?: AbortSignal,
  ): Promise<void> {
    const {storage, recordQueue} = this.db;
    const startedAt = Date.now();
    try {
      await this.settle(items, await this.api.push(changes, signal));
      this.size.afterSuccess(items.length, Date.now() - startedAt);
      this.onPushed();
    } catch (error) {
      this.size.afterFailure(items.length);
      if (codeOf(error) !== 'too_large') throw error;
      // A record that is too large by itself must not block the others.
      if (items.length === 1)
        await storage.exclusively(() =>
          recordQueue.settle(items, () => 'too_large'),
        );
    }
  }

  private settle(items: QueueItem[], reply: PushReply): Promise<void> {
    const refusals = new Map(reply.refused.map(({id, code}) => [id, code]));
    return this.db.storage.exclusively(async () => {
      await this.position.enterEpoch(reply.epoch);
      await this.db.recordQueue.settle(items, key => refusals.get(idIn(key)));
    });
  }
}
