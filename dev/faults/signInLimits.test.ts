import {RATE_LIMITS} from '@ustapad/backend/auth/RateLimiter';
import {beforeEach, describe, expect, it} from 'vitest';

import {callApi, newEmail} from '../server/HttpDevice';
import {databaseForTest, processForTest} from '../server/perTest';
import {hasPostgres} from '../server/testDatabase';

describe.skipIf(!hasPostgres)('two server processes behind a proxy', () => {
  let servers;
  beforeEach(async () => {
    const database = await databaseForTest();
    const start = () => processForTest(database, {TRUST_PROXY: 'loopback'});
    servers = await Promise.all([start(), start()]);
  });

  /** Sends one sign-in for each client, all at once, and counts those that were let through. */
  async function admitted(clients, body) {
    const answers = await Promise.all(
      clients.map((client, index) =>
        callApi(servers[index % 2].url, 'POST /auth/login', body, {
          'x-forwarded-for': client,
        }),
      ),
    );
    return answers.filter(answer => answer.status !== 429).length;
  }

  it('share the count of guesses at one password', async () => {
    const {points} = RATE_LIMITS.passwordGuessesPerClaimant;
    const clients = Array(2 * points).fill('192.0.2.1');

    expect(
      await admitted(clients, {email: newEmail(), password: 'wrong'}),
    ).toBe(points);
  });

  it("share the count of one address's sign-ins, and still let its neighbour in", async () => {
    const {points} = RATE_LIMITS.signInsPerAddress;

    expect(await admitted(Array(points + 10).fill('192.0.2.1'), {})).toBe(
      points,
    );
    expect(await admitted(['192.0.2.2'], {})).toBe(1);
  });
});
