import {argon2Hasher} from '@ustapad/backend/auth/passwords';
import {openPostgresStore} from '@ustapad/backend/database/postgresStore';
import {createLogger} from '@ustapad/backend/http/logging';

import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from './standInServer';

/** The stand-in server's mail, Google and switch, on PostgreSQL and Argon2. */
export async function startPostgresServer(
  databaseUrl: string,
  options: StandInServerOptions = {},
): Promise<StandInServer> {
  const store = await openPostgresStore(databaseUrl, createLogger('error'));
  const server = await startStandInServer({
    passwords: argon2Hasher,
    ...options,
    store,
  });
  return {
    ...server,
    async close() {
      await server.close();
      await store.close();
    },
  };
}
