import {afterAll, beforeAll, describe} from 'vitest';

import {callApi, HttpDevice, type Answer} from './HttpDevice';
import {startPostgresServer} from './postgresServer';
import {pullDuring} from './pullDuring';
import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from './standInServer';
import {createTestDatabase, hasPostgres} from './testDatabase';

export interface SuiteServer extends StandInServer {
  /** A device on a new account. */
  register(): Promise<HttpDevice>;
  /** A call with no token. */
  call(
    route: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Answer>;
  passTime(ms: number): void;
  /** The answer to a pull that was already waiting when `act` ran. */
  pullDuring(
    device: HttpDevice,
    act: () => Promise<unknown>,
    sender?: string,
  ): Promise<Answer>;
}

type Starter = (options: StandInServerOptions) => Promise<StandInServer>;

const startOnNewDatabase: Starter = async options => {
  const database = await createTestDatabase();
  const server = await startPostgresServer(database.url, options);
  return {...server, close: () => server.close().finally(database.drop)};
};

function serverForSuite(
  start: Starter,
  options: StandInServerOptions,
): SuiteServer {
  let time = Date.now();
  const server = {
    register: () => HttpDevice.register(server.url),
    call: (route, body, headers) => callApi(server.url, route, body, headers),
    pullDuring: (...args) => pullDuring(server, ...args),
    passTime(ms) {
      time += ms;
    },
  } as SuiteServer;
  beforeAll(async () => {
    Object.assign(server, await start({...options, now: () => time}));
  });
  afterAll(() => server.close());
  return server;
}

/** Runs a suite in memory and on PostgreSQL, with a clock that stands still. */
export function describeOnBothStores(
  name: string,
  options: StandInServerOptions,
  suite: (server: SuiteServer) => void,
): void {
  describe(`${name}, in memory`, () =>
    suite(serverForSuite(startStandInServer, options)));
  describe.skipIf(!hasPostgres)(`${name}, on PostgreSQL`, () =>
    suite(serverForSuite(startOnNewDatabase, options)),
  );
}
