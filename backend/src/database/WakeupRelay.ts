import {setTimeout as sleep} from 'node:timers/promises';

import type {Id} from '@ustapad/core/domain/records/fields';
import pg from 'pg';
import type {Logger} from 'pino';

import {Wakeups} from '../sync/Wakeups';
import {connectionTo} from './pool';

export const WAKEUP_CHANNEL = 'wakeups';
export const EVERYONE = '*';

const RECONNECT_MS = 500;
const PAUSE_MS = 20;

const NOTIFY = {
  name: 'notify',
  text: `select pg_notify('${WAKEUP_CHANNEL}', unnest($1::text[]))`,
};

/**
 * Carries wakeups between server processes, on one connection. It notifies
 * after a commit, because NOTIFY within one makes all commits take turns. A
 * lost wakeup costs only time: a pull reads again when its wait ends.
 */
export class WakeupRelay {
  readonly wakeups = new Wakeups(ownerId => {
    this.unsent.add(ownerId);
    void this.send();
  });

  private readonly unsent = new Set<Id>();
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly url: string,
    private readonly log: Logger,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(connectionTo(this.url));
    this.client = client;
    client.on('error', error => this.replace(client, error));
    try {
      await client.connect();
      await this.listen(client);
      // Anything may have changed while nobody listened.
      this.wakeups.wakeAll();
      await this.send();
    } catch (error) {
      this.replace(client, error);
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private async listen(client: pg.Client): Promise<void> {
    const own = await client.query('select pg_backend_pid() as id');
    client.on('notification', ({processId, payload = EVERYONE}) => {
      if (payload === EVERYONE) this.wakeups.wakeAll();
      else if (processId !== own.rows[0].id) this.wakeups.wake(payload);
    });
    await client.query(`listen ${WAKEUP_CHANNEL}`);
  }

  /** What gathers during one NOTIFY and the pause after it goes out together in the next. */
  private async send(): Promise<void> {
    const {client} = this;
    if (!client || this.isSending || this.unsent.size === 0) return;
    const owners = [...this.unsent];
    this.unsent.clear();
    this.isSending = true;
    try {
      await client.query({...NOTIFY, values: [owners]});
      await sleep(PAUSE_MS);
    } catch (error) {
      owners.forEach(ownerId => this.unsent.add(ownerId));
      this.replace(client, error);
    }
    this.isSending = false;
    void this.send();
  }

  private replace(client: pg.Client, err: unknown): void {
    if (client !== this.client) return;
    this.client = undefined;
    if (this.isClosed) return;
    this.log.warn({err}, 'Lost the listening database connection');
    void client.end();
    this.retry = setTimeout(() => void this.connect(), RECONNECT_MS);
  }
}
