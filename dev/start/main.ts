import concurrently from 'concurrently';

import {TEST_LOGINS} from '../sample/logins';
import {startApi} from './startApi';

const PORTS = {api: 3000, web: 5173, metro: 8081, preview: 8082};

const {DATABASE_URL} = process.env;
const api = await startApi(PORTS.api, DATABASE_URL);
const storage = DATABASE_URL
  ? 'on PostgreSQL at DATABASE_URL'
  : 'DATABASE_URL is not set, so this is the in-memory stand-in';
const {email, password} = TEST_LOGINS.english;

console.log(`
  Phone preview  http://127.0.0.1:${PORTS.preview}/preview
  Web panel      http://localhost:${PORTS.web}
  API            ${api.url} (${storage})
  Metro          port ${PORTS.metro}, for "npm run android" and "npm run ios"

  Sign in as ${email} with ${password}. More logins: dev/sample/logins.ts
  Ctrl-C stops everything.
`);

const programs = {
  web: 'npm run dev -w web',
  metro: `react-native start --port ${PORTS.metro} --no-interactive`,
  preview: `metro serve --config dev/phone/preview/metro.config.cjs --host 127.0.0.1 --port ${PORTS.preview}`,
};

const {result} = concurrently(
  Object.entries(programs).map(([name, command]) => ({
    name,
    command,
    env: {API_URL: api.url},
  })),
  {killOthersOn: ['failure', 'success']},
);
// A program that failed has printed its own reason.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
await api.close();
