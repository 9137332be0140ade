import {
  HttpDevice,
  newEmail,
  TEST_PASSWORD,
} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {afterAll, beforeEach, expect, it, vi} from 'vitest';

import {MINUTE} from '../clock';

const ONCE = {points: 1, duration: 60};

const passWindow = () => vi.setSystemTime(Date.now() + MINUTE);
beforeEach(() => void passWindow());
afterAll(() => vi.useRealTimers());

const logInFrom = (server, forwardedFor) =>
  server.call(
    'POST /auth/login',
    {email: newEmail(), password: 'wrong'},
    {'x-forwarded-for': forwardedFor},
  );

describeOnBothStores(
  'limits by email',
  {limits: {passwordGuessesPerClaimant: ONCE}},
  server => {
    const logIn = (email, password = TEST_PASSWORD) =>
      server.call('POST /auth/login', {email, password});

    it('refuses even the right password after too many wrong ones, and says for how long', async () => {
      const {email} = await server.register();
      await logIn(email, 'wrong');

      const {body, headers} = await logIn(email);

      expect(body.code).toBe('too_many_requests');
      expect(headers.get('retry-after')).toBe('60');
    });

    it('counts guesses that are made at once', async () => {
      const email = newEmail();

      const answers = await Promise.all(
        ['a', 'b', 'c'].map(guess => logIn(email, guess)),
      );

      expect(answers.map(answer => answer.status).sort()).toEqual([
        401, 429, 429,
      ]);
    });

    it('lets the owner in once the window has passed', async () => {
      const {email} = await server.register();
      await logIn(email, 'wrong');

      passWindow();

      expect((await logIn(email)).status).toBe(200);
    });

    it('does not count sign-ins that succeed', async () => {
      const {email} = await server.register();

      await logIn(email);

      expect((await logIn(email)).status).toBe(200);
    });

    it('does not count guesses made before the account existed', async () => {
      const email = newEmail();
      await logIn(email);

      await HttpDevice.register(server.url, email);

      expect((await logIn(email)).status).toBe(200);
    });
  },
);

const limits = {signInsPerAddress: ONCE};

describeOnBothStores('limits by address', {limits}, server => {
  it('ignores a forwarded address when no proxy is trusted', async () => {
    await logInFrom(server, '192.0.2.1');

    expect((await logInFrom(server, '192.0.2.2')).status).toBe(429);
  });
});

describeOnBothStores(
  'limits behind a proxy',
  {limits, trustedProxies: ['loopback']},
  server => {
    it('counts each client apart', async () => {
      await logInFrom(server, '192.0.2.1');

      expect((await logInFrom(server, '192.0.2.2')).status).toBe(401);
    });

    it('believes only the address that the proxy added', async () => {
      await logInFrom(server, '198.51.100.1, 192.0.2.1');

      expect((await logInFrom(server, '198.51.100.2, 192.0.2.1')).status).toBe(
        429,
      );
    });

    it("counts one IPv6 subscriber's addresses together", async () => {
      await logInFrom(server, '2001:db8::1');

      expect((await logInFrom(server, '2001:db8::2')).status).toBe(429);
    });
  },
);
