import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {ConditionsSwitch, type Conditions} from './ConditionsSwitch';
import {
  buildStandInApp,
  type StandInApp,
  type StandInAppOptions,
} from './standInApp';

export interface StandInServerOptions extends StandInAppOptions {
  port?: number;
}

export interface StandInServer extends StandInApp {
  url: string;
  /** Replaces the conditions. `{}` makes everything work again. */
  setConditions(conditions: Conditions): void;
  close(): Promise<void>;
}

/** The real app on a loopback port, in memory unless given another store. */
export async function startStandInServer(
  options: StandInServerOptions = {},
): Promise<StandInServer> {
  const standIn = buildStandInApp(options);
  await standIn.app.ready();

  const conditions = new ConditionsSwitch();
  const server = createServer(conditions.before(standIn.app.routing));
  server.keepAliveTimeout = standIn.app.server.keepAliveTimeout;
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  return {
    ...standIn,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConditions: next => conditions.set(next),
    async close() {
      server.close().closeAllConnections();
      await standIn.app.close();
    },
  };
}
