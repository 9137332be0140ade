import type {DeviceLocale} from '@ustapad/core/data/platform';
import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import type {Book} from '@ustapad/core/domain/ledger/book';

import {
  createStandInDevice,
  type StandInDevice,
} from '../../client/standInDevice';
import {onDisk} from '../oracle/snapshots';
import {wrongSummaries} from '../oracle/wrongSummaries';
import {AppProcess} from './AppProcess';
import type {Business} from './Business';
import type {Network} from './Network';
import {PhoneClock} from './PhoneClock';
import type {Reply} from './Server';
import type {Timeline} from './Timeline';

interface Surroundings {
  timeline: Timeline;
  network: Network;
  businesses: Business[];
}

/** A phone, through all the deaths of its app. Its user does one thing at a time. */
export class Phone {
  readonly clock = new PhoneClock();
  device: StandInDevice;
  app: AppProcess;
  /** True while the user's restore is under way. */
  isRestoring = false;
  /** `beganAt` is null when the app could not have known the time. */
  private task: {beganAt: number | null} | null = null;

  constructor(
    readonly name: string,
    readonly business: Business,
    locale: DeviceLocale,
    private readonly world: Surroundings,
  ) {
    this.device = createStandInDevice({
      apiUrl: '',
      deviceName: name,
      locale,
      now: () => this.clock.now(),
      newId: () => world.timeline.random.id(),
      fetch: (url, init) => this.fetch(url, init),
    });
    this.app = this.launch();
  }

  get account(): OpenAccount | null {
    const session = this.app.client.session.getState();
    return session.status === 'signedIn' ? session.account : null;
  }

  get isBusy(): boolean {
    return (
      this.task !== null ||
      this.app.client.session.getState().status === 'starting'
    );
  }

  private get hasPendingRestore(): boolean {
    return this.device.disk.entries.has(
      `${this.business.accountId}/restore/manifest`,
    );
  }

  async occupy(work: () => Promise<void>): Promise<void> {
    this.task = {beganAt: this.clock.isKnown ? Date.now() : null};
    await work();
    this.task = null;
  }

  tell(what: string): void {
    this.world.timeline.tell(this.name, what);
  }

  private launch(): AppProcess {
    const app = new AppProcess(this.world.timeline, this.device.platform, {
      onStored: (entries, overwritten) => {
        const beganAt = this.clock.isKnown
          ? (this.task?.beganAt ?? null)
          : null;
        // While the book opens, only an unfinished restore writes records.
        const isRestoring =
          this.isRestoring || (this.account === null && this.hasPendingRestore);
        for (const business of this.world.businesses)
          business.noteStored(
            {phone: this.name, beganAt},
            entries,
            overwritten,
            isRestoring,
          );
      },
      onDeath: () => this.relaunch(),
    });
    app.client.session.subscribe(session => {
      this.clock.doubt();
      if (session.status === 'signedIn') this.watchOpening(session.account);
    });
    void app.client.start();
    return app;
  }

  /** Until the whole book is read, all that is shown comes by way of the summaries. */
  private watchOpening({id, db}: OpenAccount): void {
    const check = (book: Book): void => {
      if (book.isWhole) return;
      for (const customerId of wrongSummaries(
        book,
        onDisk(this.device.disk, id),
      ))
        this.world.timeline.report(
          `${this.name} shows a stale summary of ${customerId}`,
        );
    };
    check(db.state.getState());
    db.state.subscribe(check);
  }

  private relaunch(): void {
    this.tell('dies, and is opened again');
    const {isFull} = this.device.storage;
    this.device = this.device.restart();
    this.device.storage.isFull = isFull;
    this.task = null;
    this.isRestoring = false;
    this.app = this.launch();
  }

  private async fetch(url: string, init: RequestInit): Promise<Response> {
    const askedAt = Date.now();
    const reply = await this.world.network.exchange(this.name, url, init);
    if (reply.status === 200 && url.startsWith('/sync'))
      this.clock.hearServer(askedAt);
    return toResponse(reply);
  }
}

/** As much of a `Response` as the client reads. Node's own would take a tenth of a run. */
function toResponse({status, body}: Reply): Response {
  return {
    status,
    headers: new Headers(),
    json: async () => JSON.parse(body.toString()),
    arrayBuffer: async () => new Uint8Array(body).buffer,
  } as Response;
}
