import {newEmail, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it, vi} from 'vitest';

const OWNER = '198.51.100.1';
const STRANGERS = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
const TWICE = {points: 2, duration: 600};
const trustedProxies = ['loopback'];
const limits = {
  passwordGuessesPerEmail: TWICE,
  resetMailsPerEmail: TWICE,
  codeGuessesPerEmail: TWICE,
};
const password = TEST_PASSWORD;

const statusOf = async (server, address, route, body) =>
  (await server.call(route, body, {'x-forwarded-for': address})).status;

describeOnBothStores('strangers', {limits, trustedProxies}, server => {
  const asOwner = (route, body) => statusOf(server, OWNER, route, body);
  const asStrangers = (route, body) =>
    Promise.all(
      STRANGERS.flatMap(address =>
        Array.from({length: 7}, () => statusOf(server, address, route, body)),
      ),
    );

  it("cannot block the owner's right password", async () => {
    const {email} = await server.register();

    await asStrangers('POST /auth/login', {email, password: 'wrong'});

    expect(await asOwner('POST /auth/login', {email, password})).toBe(200);
  });

  it("get one guess each beyond the email's limit", async () => {
    const statuses = await asStrangers('POST /auth/login', {
      email: newEmail(),
      password,
    });

    expect(statuses.filter(status => status === 401)).toHaveLength(
      STRANGERS.length + TWICE.points,
    );
  });

  it('cannot stop the owner asking for a reset code', async () => {
    const {email} = await server.register();

    await asStrangers('POST /auth/reset', {email});

    expect(await asOwner('POST /auth/reset', {email})).toBe(204);
  });

  it("cannot use up the owner's reset code", async () => {
    const {email} = await server.register();
    await asOwner('POST /auth/reset', {email});
    const mail = await vi.waitUntil(
      () =>
        server.mails.find(
          ({to, subject}) => to === email && subject.includes('reset'),
        ),
      20_000,
    );
    const [code] = mail.text.match(/\d{8}/);

    await asStrangers('POST /auth/reset/confirm', {email, code: '0', password});

    expect(
      await asOwner('POST /auth/reset/confirm', {email, code, password}),
    ).toBe(204);
  });
});

describeOnBothStores(
  'registrations',
  {limits: {registrationsPerAddress: TWICE}, trustedProxies},
  server => {
    const registerFrom = address =>
      statusOf(server, address, 'POST /auth/register', {
        email: newEmail(),
        password,
      });

    it('are limited for each address', async () => {
      await registerFrom('192.0.2.1');
      await registerFrom('192.0.2.1');

      expect(await registerFrom('192.0.2.1')).toBe(429);
      expect(await registerFrom('192.0.2.2')).toBe(200);
    });
  },
);
