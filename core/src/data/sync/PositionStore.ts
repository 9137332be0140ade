import {createStore} from 'zustand/vanilla';

import type {Instant} from '../../domain/records/fields';
import type {Collection} from '../../domain/records/records';
import type {LocalDatabase} from '../db/LocalDatabase';
import {isRecordKey} from '../db/recordKeys';
import type {PhotoFiles} from '../platform';

export const POSITION_KEY = 'position';

/** How far this device has read the server's changes. */
export interface Position {
  /** A collection that has none is read from the start. */
  cursors: Partial<Record<Collection, number>>;
  epoch: string | null;
  clockOffset: number;
  /** Null until the first download has finished. */
  lastSyncedAt: Instant | null;
}

const START: Position = {
  cursors: {},
  epoch: null,
  clockOffset: 0,
  lastSyncedAt: null,
};

/** Call its methods inside `storage.exclusively`: another tab moves the same position. */
export class PositionStore {
  readonly state = createStore<Position>(() => START);

  constructor(
    private readonly db: LocalDatabase,
    private readonly photoFiles: PhotoFiles,
  ) {}

  async read(): Promise<Position> {
    const position =
      (await this.db.storage.read<Position>(POSITION_KEY)) ?? START;
    this.state.setState(position);
    return position;
  }

  async move(change: Partial<Position>): Promise<void> {
    const position = {
      ...this.state.getState(),
      ...change,
      clockOffset: this.db.clock.offset,
    };
    await this.db.storage.write(POSITION_KEY, position);
    this.state.setState(position);
  }

  /**
   * A new epoch means that the server went back to a backup: all that this
   * device holds is queued again, and reading starts over.
   */
  async enterEpoch(epoch: string): Promise<Position> {
    const position = await this.read();
    if (position.epoch === epoch) return position;

    // New each time: if this is cut off and repeated, a push from the first
    // try must not settle a record that was edited in between.
    const version = `${epoch} ${this.db.clock.nextStamp()}`;
    const {storage, recordQueue, photoQueue} = this.db;
    if (position.epoch !== null) {
      const keys = await storage.keys('');
      const {waiting} = recordQueue.state.getState();
      await recordQueue.add(
        keys.filter(isRecordKey).map(key => {
          // An entry that was never sent keeps its place ahead of the rest.
          const entry = waiting.get(key) ?? {isBulk: true};
          return [key, {...entry, version}];
        }),
      );
    }
    // Also for the first epoch: an upload's reply does not say which one took the photo.
    const photoKeys = await this.photoFiles.keys();
    await photoQueue.add(photoKeys.map(key => [key, {version}]));
    await this.move({epoch, cursors: {}});
    return this.state.getState();
  }
}
