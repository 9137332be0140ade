import {afterEach, beforeEach, expect, it} from 'vitest';

import {TEST_LOGINS} from '../sample/logins';
import {HttpDevice} from '../server/HttpDevice';
import {startStandInServer} from '../server/standInServer';
import {seedSampleBooks} from './seedSampleBooks';

let server;

beforeEach(async () => {
  server = await startStandInServer();
  await seedSampleBooks(server);
});
afterEach(() => server.close());

function signIn({email, password}) {
  return HttpDevice.signIn(server.url, 'POST /auth/login', {email, password});
}

it('gives a test login its book', async () => {
  const device = await signIn(TEST_LOGINS.turkish);

  expect(await device.records()).toContainEqual(
    expect.objectContaining({language: 'tr'}),
  );
});

it('leaves an existing account as it is', async () => {
  const device = await signIn(TEST_LOGINS.english);
  const before = await device.records();

  await seedSampleBooks(server);

  expect(await device.records()).toEqual(before);
});
