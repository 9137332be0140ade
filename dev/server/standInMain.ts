// The stand-in server as a process, for tests that cannot load the backend.
// Prints `{url, controlUrl}` as one line, and stops when its input closes.
import Fastify from 'fastify';

import {SAMPLE_OPERATOR} from '../sample/operator';
import type {Conditions} from './ConditionsSwitch';
import type {GoogleClaims} from './localGoogle';
import {startStandInServer} from './standInServer';

const server = await startStandInServer({operator: SAMPLE_OPERATOR});

// On a port of its own, so that it answers while the server plays offline.
const control = Fastify({forceCloseConnections: true});
control.post<{Body: Conditions}>('/conditions', async ({body}) => {
  server.setConditions(body);
  return body;
});
control.post<{Body: {to: string}}>('/last-mail', async ({body}) => ({
  mail: server.mails.findLast(mail => mail.to === body.to),
}));
control.post<{Body: GoogleClaims}>('/google-token', async ({body}) => ({
  idToken: await server.signGoogleToken(body),
}));
const controlUrl = await control.listen({port: 0, host: '127.0.0.1'});

process.stdin.resume().once('end', async () => {
  await Promise.all([control.close(), server.close()]);
});
console.log(JSON.stringify({url: server.url, controlUrl}));
