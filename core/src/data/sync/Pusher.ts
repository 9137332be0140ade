import {Mutex} from 'async-mutex';

import {MAX_PUSH_BYTES, type PushReply} from '../../contract/sync';
import type {Id} from '../../domain/records/fields';
import type {Change} from '../../domain/records/records';
import type {AccountApi} from '../api/AccountApi';
import {codeOf} from '../AppError';
import type {LocalDatabase} from '../db/LocalDatabase';
import {collectionIn, idIn} from '../db/recordKeys';
import {BatchSize} from './BatchSize';
import {finishAll} from './finishAll';
import type {PositionStore} from './PositionStore';
import type {QueueItem} from './Queue';

/** A character takes at most three bytes in UTF-8; the rest is room for the last record. */
const MAX_PUSH_CHARACTERS = MAX_PUSH_BYTES / 4;

interface Batch {
  items: QueueItem[];
  changes: Change[];
  sender?: Id;
}

/** Sends the queue of records. What was entered by hand goes ahead of an import. */
export class Pusher {
  private readonly mutex = new Mutex();
  private readonly size = new BatchSize();
  private readonly keysUnderWay = new Set<string>();

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: AccountApi,
    private readonly position: PositionStore,
    private readonly onPushed: () => void,
  ) {}

  pushAll(signal?: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      while (this.db.recordQueue.hasWaiting) {
        // Pushes can grow no more, so a second one keeps the link busy while the first is answered.
        if (this.size.isLargest)
          await finishAll([this.pushLargest(signal), this.pushLargest(signal)]);
        else await this.pushNext(signal);
      }
      this.size.reset();
    });
  }

  private async pushLargest(signal?: AbortSignal): Promise<void> {
    let hasMore = true;
    while (hasMore && this.size.isLargest)
      hasMore = await this.pushNext(signal);
  }

  /** False if there was nothing to send. */
  private async pushNext(signal?: AbortSignal): Promise<boolean> {
    const items = this.db.recordQueue.mostUrgent(
      this.size.value,
      this.keysUnderWay,
    );
    if (items.length === 0) return false;
    items.forEach(([key]) => this.keysUnderWay.add(key));
    try {
      await this.push(await this.readBatch(items), signal);
      return true;
    } finally {
      items.forEach(([key]) => this.keysUnderWay.delete(key));
    }
  }

  private async readBatch(items: QueueItem[]): Promise<Batch> {
    // Taken first, so that records that are then erased never go under a later sender.
    const sender = this.position.currentSender();
    const stored = await this.db.storage.getMany(items.map(([key]) => key));
    const changes: Change[] = [];
    let characters = 0;
    for (const [index, [key]] of items.entries()) {
      if (characters > MAX_PUSH_CHARACTERS) break;
      const json = stored[index] ?? 'null';
      changes.push({collection: collectionIn(key), record: JSON.parse(json)});
      characters += json.length;
    }
    return {items: items.slice(0, changes.length), changes, sender};
  }

  private async push(
    {items, ...request}: Batch,
    signal?: AbortSignal,
  ): Promise<void> {
    const {storage, recordQueue} = this.db;
    const startedAt = Date.now();
    try {
      await this.settle(items, await this.api.push(request, signal));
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
