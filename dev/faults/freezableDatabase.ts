import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

import pg from 'pg';
import {onTestFinished} from 'vitest';

import {databaseForTest} from '../server/perTest';
import type {TestDatabase} from '../server/testDatabase';

export interface FreezableDatabase extends TestDatabase {
  /** Connections stay open and new ones are accepted, but nothing passes. */
  freeze(): void;
  thaw(): void;
}

/** A database for one test, whose `url` leads through a relay on loopback. */
export async function freezableDatabase(): Promise<FreezableDatabase> {
  const database = await databaseForTest();
  const target = new pg.Client(database.url);
  const sockets = new Set<Socket>();
  let isFrozen = false;

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('data', bytes => to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => to.end());
    if (isFrozen) from.pause();
  }

  // Half-open, since a frozen server does not answer a goodbye either.
  const relay = createServer({allowHalfOpen: true}, client => {
    const postgres = target.host.startsWith('/')
      ? connect(`${target.host}/.s.PGSQL.${target.port}`)
      : connect(target.port, target.host);
    forward(client, postgres);
    forward(postgres, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    sockets.forEach(socket => socket.destroy());
  });

  const {port} = relay.address() as AddressInfo;
  const url = new URL(`postgres://127.0.0.1:${port}/${target.database}`);
  url.username = encodeURIComponent(target.user ?? '');
  url.password = encodeURIComponent(target.password ?? '');
  return {
    ...database,
    url: url.href,
    freeze() {
      isFrozen = true;
      sockets.forEach(socket => socket.pause());
    },
    thaw() {
      isFrozen = false;
      sockets.forEach(socket => socket.resume());
    },
  };
}
