import type {Owner} from '../../server/memory/state';
import {Business} from './Business';
import {Network} from './Network';
import {Phone} from './Phone';
import type {Server} from './Server';
import type {Timeline} from './Timeline';

/** A team with three phones, and a rival with one, on the same server. */
export class World {
  readonly network: Network;
  readonly businesses: Business[];
  readonly phones: Phone[];
  /** The operator's latest dump. It is restored at most once. */
  dump: Owner[] | null = null;
  hasRestoredDump = false;
  timesTyped = 0;

  constructor(
    readonly timeline: Timeline,
    readonly server: Server,
    readonly photoUri: string,
  ) {
    const team = new Business('team', timeline);
    const rival = new Business('rival', timeline);
    this.network = new Network(timeline, server);
    this.businesses = [team, rival];
    this.phones = [
      new Phone('office', team, {language: 'tr', country: 'TR'}, this),
      new Phone('van', team, {language: 'en', country: 'GB'}, this),
      new Phone('home', team, {language: 'en', country: 'US'}, this),
      new Phone('rival', rival, {language: 'tr', country: 'TR'}, this),
    ];
  }

  holdingsOf(business: Business): Owner {
    return this.server.holdingsOf(business.login.email);
  }

  strangerTo({business}: Phone): Business {
    return this.timeline.random.pick(
      this.businesses.filter(other => other !== business),
    );
  }
}
