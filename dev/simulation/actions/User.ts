import type {LocalDatabase} from '@ustapad/core/data/db/LocalDatabase';
import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import type {Day, Id, Money} from '@ustapad/core/domain/records/fields';
import {
  isLive,
  type Collection,
  type RecordOf,
} from '@ustapad/core/domain/records/records';
import {addDays} from '@ustapad/core/domain/values/days';

import type {Random} from '../../sample/random';
import type {Phone} from '../world/Phone';
import type {World} from '../world/World';

/** An action does nothing if the book has no record that it applies to. */
export type Action = (user: User) => Promise<void>;

/** Someone holding a signed-in phone. */
export class User {
  readonly random: Random;
  readonly db: LocalDatabase;

  constructor(
    readonly world: World,
    readonly phone: Phone,
    readonly account: OpenAccount,
  ) {
    this.random = world.timeline.random;
    this.db = account.db;
  }

  /** Often the first by id, so that phones meet on the same record. */
  choose<C extends Collection>(
    collection: C,
    isWanted: (record: RecordOf<C>) => boolean = isLive,
  ): RecordOf<C> | undefined {
    const records = [...this.db.state.getState().records[collection].values()]
      .filter(isWanted)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    return this.world.timeline.chance(60)
      ? records[0]
      : this.random.pick(records);
  }

  /** Never the same twice in a run, which is how a doubled entry shows. */
  newAmount(): Money {
    return this.random.between(1, 9) * 10_000 + ++this.world.timesTyped;
  }

  newText(): string {
    return `Işık ${++this.world.timesTyped}`;
  }

  someDay(): Day {
    return addDays('2027-03-10', this.random.between(-40, 40));
  }

  /** Call when the app has said "saved". A null id is one that the app chose. */
  wasToldSaved(collection: Collection, id: Id | null, fields: object): void {
    const name = `${collection}/${id ?? ''}`;
    if (!this.phone.business.journal.hasHeld(name, fields))
      this.complain(
        `was told that ${name} holds ${JSON.stringify(fields)}, which was never stored`,
      );
  }

  complain(what: string): void {
    this.world.timeline.report(`${this.phone.name} ${what}`);
  }
}
