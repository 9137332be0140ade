import {SAMPLE_OPERATOR} from '../sample/operator';
import {noGoogle} from '../server/localGoogle';
import {startPostgresServer} from '../server/postgresServer';
import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from '../server/standInServer';
import {seedSampleBooks} from './seedSampleBooks';

/** The API with the sample books. Mail is printed instead of sent. */
export async function startApi(
  port: number,
  databaseUrl: string | undefined,
): Promise<StandInServer> {
  let isSeeded = false;
  const options: StandInServerOptions = {
    port,
    google: noGoogle,
    operator: SAMPLE_OPERATOR,
    onMail: mail => {
      if (isSeeded) console.log(`Mail to ${mail.to}:\n${mail.text}`);
    },
  };
  const api = await (databaseUrl
    ? startPostgresServer(databaseUrl, options)
    : startStandInServer(options));
  await seedSampleBooks(api);
  isSeeded = true;
  return api;
}
