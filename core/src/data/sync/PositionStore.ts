import {createStore} from 'zustand/vanilla';

import type {Id, Instant} from '../../domain/records/fields';
import type {Collection} from '../../domain/records/records';
import type {LocalDatabase} from '../db/LocalDatabase';
import {isRecordKey} from '../db/recordKeys';
import type {PhotoFiles} from '../platform';

export const POSITION_KEY = 'position';

/** How far this device has read the server's changes. */
export interface Position {
  /** Random, and new each time that reading starts over. */
  id?: Id;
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
  private senderId?: Id;

  constructor(
    private readonly db: LocalDatabase,
    private readonly photoFiles: PhotoFiles,
    private readonly newId: () => Id,
  ) {}

  /**
   * The server does not send back what was pushed under this id, so the id must
   * not outlive the stored records. It ends with the position, and is never
   * stored, since storage can be copied or put back to an earlier state.
   */
  currentSender(): Id | undefined {
    if (this.state.getState().epoch === null) return undefined;
    return (this.senderId ??= this.newId());
  }

  async read(): Promise<Position> {
    const position =
      (await this.db.storage.read<Position>(POSITION_KEY)) ?? START;
    this.mirror(position);
    return position;
  }

  async move(change: Partial<Position>): Promise<void> {
    const position = {
      ...this.state.getState(),
      ...change,
      clockOffset: this.db.clock.offset,
    };
    await this.db.storage.write(POSITION_KEY, position);
    this.mirror(position);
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
    await this.move({id: this.newId(), epoch, cursors: {}});
    return this.state.getState();
  }

  private mirror(position: Position): void {
    if (position.id !== this.state.getState().id) this.senderId = undefined;
    this.state.setState(position, true);
  }
}
