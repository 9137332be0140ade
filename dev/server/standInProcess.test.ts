import {afterAll, afterEach, expect, it} from 'vitest';

import {callApi, HttpDevice, newEmail} from './HttpDevice';
import {spawnStandInServer} from './standInProcess';

const server = await spawnStandInServer();
afterEach(() => server.setConditions({}));
afterAll(server.close);

it('drops requests while offline', async () => {
  await server.setConditions({offline: true});

  await expect(callApi(server.url, 'GET /health')).rejects.toThrow(
    'fetch failed',
  );
});

it('holds requests back for the delay', async () => {
  await server.setConditions({delayMs: 600_000});

  const request = fetch(`${server.url}/health`, {
    signal: AbortSignal.timeout(100),
  });

  await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
});

it('refuses only the chosen route', async () => {
  await server.setConditions({refusal: 'unavailable', only: 'GET /health'});

  expect((await callApi(server.url, 'GET /health')).status).toBe(503);
  expect((await callApi(server.url, 'GET /auth/options')).status).toBe(200);
});

it('shows the last mail to an address', async () => {
  const {email} = await HttpDevice.register(server.url);

  await callApi(server.url, 'POST /auth/reset', {email});

  expect((await server.lastMailTo(email)).text).toMatch(/\d{8}/);
});

it('signs Google tokens that the server accepts', async () => {
  const idToken = await server.signGoogleToken({email: newEmail()});

  expect(
    (await callApi(server.url, 'POST /auth/google', {idToken})).status,
  ).toBe(200);
});
