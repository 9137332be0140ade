import {ACCESS_TOKEN_LIFE} from '@ustapad/backend/auth/AccessTokens';
import {RATE_LIMITS} from '@ustapad/backend/auth/RateLimiter';
import {createLogger} from '@ustapad/backend/http/logging';
import {ERROR_STATUS} from '@ustapad/core/contract/errors';
import fc from 'fast-check';
import {beforeEach, describe, expect, it} from 'vitest';

import {aTag} from '../builders/records';
import {TEST_PASSWORD} from '../server/HttpDevice';
import {describeOnBothStores} from '../server/serverSuite';
import {instantHasher, UNLIMITED} from '../server/standInApp';
import {aFullAccount, contentsOf, PRIVATE_TEXT} from './fullAccount';
import {SEED} from './malformed';
import {malformedCalls, oddHeaders} from './malformedCalls';
import {callsNaming, listRoutes, requestFor} from './routeCalls';

const ROUTES = await listRoutes();
const OWNER_ROUTES = ROUTES.filter(
  route =>
    !/ \/(auth\/|s\/|(health|operator|privacy|delete-account)$)/.test(route),
);

const log = [];
const options = {
  logger: createLogger('debug', {write: line => log.push(line)}),
  passwords: instantHasher,
  // A rate limit would hide what the route does with its input.
  limits: Object.fromEntries(
    Object.keys(RATE_LIMITS).map(name => [name, UNLIMITED]),
  ),
};

describeOnBothStores('every route', options, server => {
  let owner, calls, stranger;
  beforeEach(async () => {
    log.length = 0;
    owner = await aFullAccount(server.url);
    calls = await callsNaming(owner, server);
    stranger = await server.register();
    // With a record to fetch, no pull waits.
    await stranger.push('tags', aTag());
  });

  const send = (caller, route) =>
    caller.call(...requestFor(route, calls[route]));

  it('has a call in these tests', () => {
    expect(Object.keys(calls).sort()).toEqual(ROUTES.toSorted());
  });

  describe.each(OWNER_ROUTES)('%s', route => {
    it('refuses a call with no token', async () => {
      expect((await send(server, route)).body.code).toBe('unauthorized');
    });

    it('refuses an expired token', async () => {
      server.passTime(ACCESS_TOKEN_LIFE);

      expect((await send(owner.device, route)).body.code).toBe('unauthorized');
    });

    it('refuses a signed-out device', async () => {
      await server.call('POST /auth/logout', owner.device.session);

      expect((await send(owner.device, route)).body.code).toBe('unauthorized');
    });
  });

  describe.each(ROUTES)('%s', route => {
    // Otherwise the tests below would pass without reaching the route's own checks.
    it("takes the stranger's call as well formed", async () => {
      expect((await send(stranger, route)).body.code).not.toBe(
        'invalid_request',
      );
    });

    it("does not fail on another account's ids", async () => {
      expect((await send(stranger, route)).status).toBeLessThan(500);
    });

    it('sends no photo to a stranger who has its key', async () => {
      const {headers} = await send(stranger, route);

      expect(headers.get('content-type')).not.toBe('image/jpeg');
    });

    it("shows none of an account's text to a stranger who has its ids", async () => {
      const {body} = await send(stranger, route);

      expect(JSON.stringify(body)).not.toContain(PRIVATE_TEXT);
    });

    it('does not tell a stranger whose records those ids are', async () => {
      const {body} = await send(stranger, route);

      expect(JSON.stringify(body)).not.toContain(
        owner.device.session.account.id,
      );
    });

    it('changes nothing in an account for a stranger who has its ids', async () => {
      const before = await contentsOf(owner);

      await send(stranger, route);

      expect(await contentsOf(owner)).toEqual(before);
    });

    it('answers malformed calls with no 5xx, and gives each refusal its code', async () => {
      const property = fc.asyncProperty(
        malformedCalls(calls[route]),
        oddHeaders,
        async (call, headers) => {
          const {status, body} = await stranger.call(
            ...requestFor(route, call),
            headers,
          );

          expect(status).toBeLessThan(500);
          if (status >= 400) expect(ERROR_STATUS[body.code]).toBe(status);
          if (route === 'DELETE /account' && status === 204)
            stranger = await server.register();
        },
      );

      await fc.assert(property, {
        seed: SEED,
        numRuns: 100,
      });
    });

    it('logs no password, token, email or customer text, even at the debug level', async () => {
      await send(owner.device, route);

      const {accessToken, refreshToken, account} = owner.device.session;
      const secrets = [
        PRIVATE_TEXT,
        TEST_PASSWORD,
        accessToken,
        refreshToken,
        account.email,
      ];
      expect(log).not.toEqual([]);
      expect(secrets.filter(secret => log.join().includes(secret))).toEqual([]);
    });
  });
});
