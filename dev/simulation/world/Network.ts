import {SECOND} from '@ustapad/backend/clock';

import type {Reply, Server} from './Server';
import type {Timeline} from './Timeline';

/** No delay or outage lasts longer. */
export const LONGEST_FAULT_MS = 30 * SECOND;

const PROXY_PAGE: Reply = {
  status: 502,
  body: Buffer.from('<h1>Bad Gateway</h1>'),
};

/** Carries requests and replies. Each trip has a delay of its own, which reorders them. */
export class Network {
  /** The chance of each kind of mishap on each trip. */
  mishapPercent = 0;

  constructor(
    private readonly timeline: Timeline,
    private readonly server: Server,
  ) {}

  exchange(sender: string, url: string, init: RequestInit): Promise<Reply> {
    // The server draws session ids from no seed, so the story leaves them out.
    const path = url.replace(/devices\/.+/, 'devices/:id');
    const request = `${init.method ?? 'GET'} ${path}`;
    const tell = (what: string): void =>
      this.timeline.tell(sender, `  ${request} ${what}`);

    return new Promise((resolve, reject) => {
      const fail = (): void => reject(new TypeError('Network request failed'));
      const arrive = async (): Promise<void> => {
        const reply = await this.timeline.inNoTime(
          this.server.answer(url, init),
        );
        if (reply.status >= 500)
          this.timeline.report(`${request} got ${reply.status}`);
        tell(`is answered ${reply.status}`);
        const handOver = (): void =>
          resolve(this.hasMishap() ? PROXY_PAGE : reply);
        this.travel(what => tell(`has its reply ${what}`), handOver, fail);
      };

      if (init.signal?.aborted) return fail();
      if (init.signal) init.signal.addEventListener('abort', fail);
      // A photo's download is timed by the device, not by the client.
      else setTimeout(fail, LONGEST_FAULT_MS);
      this.travel(what => tell(`is ${what}`), arrive, fail);
      if (this.hasMishap()) {
        tell('is repeated');
        setTimeout(arrive, this.longDelay());
      }
    });
  }

  private travel(
    tell: (what: string) => void,
    arrive: () => void,
    fail: () => void,
  ): void {
    const usualDelay = this.timeline.random.between(5, 200);
    if (this.hasMishap()) {
      tell('dropped');
      // Otherwise the sender hears nothing, and has to give up by itself.
      if (this.timeline.chance(70)) setTimeout(fail, usualDelay);
      return;
    }
    const isLate = this.hasMishap();
    if (isLate) tell('delayed');
    setTimeout(arrive, isLate ? this.longDelay() : usualDelay);
  }

  private hasMishap(): boolean {
    return this.timeline.chance(this.mishapPercent);
  }

  private longDelay(): number {
    const {random} = this.timeline;
    return random.between(SECOND, random.pick([5 * SECOND, LONGEST_FAULT_MS]));
  }
}
