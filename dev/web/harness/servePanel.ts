import {noGoogle} from '../../server/localGoogle';
import {startPostgresServer} from '../../server/postgresServer';
import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from '../../server/standInServer';
import {createTestDatabase, hasPostgres} from '../../server/testDatabase';

/** The real app with the built panel: on PostgreSQL if there is one, and otherwise in memory. */
export async function servePanel(
  panelFolder: string,
  more: StandInServerOptions = {},
): Promise<StandInServer> {
  const options = {panelFolder, google: noGoogle, ...more};
  if (!hasPostgres) return startStandInServer(options);

  const database = await createTestDatabase();
  const server = await startPostgresServer(database.url, options);
  return {...server, close: () => server.close().then(database.drop)};
}
