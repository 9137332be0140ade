import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it} from 'vitest';

import {DAY} from '../clock';
import {ACCESS_TOKEN_LIFE} from './AccessTokens';
import {SESSION_IDLE_LIFE} from './session.service';

describeOnBothStores('sessions', {}, server => {
  const refresh = async ({refreshToken}) =>
    (await server.call('POST /auth/refresh', {refreshToken})).body;
  const statusWith = async ({accessToken}) => {
    const headers = {authorization: `Bearer ${accessToken}`};
    return (await server.call('GET /sync', undefined, headers)).status;
  };

  it('refuses an expired access token', async () => {
    const {session} = await server.register();

    server.passTime(ACCESS_TOKEN_LIFE);

    expect(await statusWith(session)).toBe(401);
  });

  it('refuses an access token that has expired since it was last used', async () => {
    const {session} = await server.register();
    await statusWith(session);

    server.passTime(ACCESS_TOKEN_LIFE);

    expect(await statusWith(session)).toBe(401);
  });

  it('trades a refresh token for two new tokens', async () => {
    const {session} = await server.register();
    server.passTime(ACCESS_TOKEN_LIFE);

    const renewed = await refresh(session);

    expect(renewed.refreshToken).not.toBe(session.refreshToken);
    expect(await statusWith(renewed)).toBe(200);
  });

  it('repeats a refresh whose reply was lost, even weeks later', async () => {
    const {session} = await server.register();
    const lost = await refresh(session);

    server.passTime(30 * DAY);

    expect((await refresh(session)).refreshToken).toBe(lost.refreshToken);
  });

  it('gives refreshes sent at once the same working token', async () => {
    const {session} = await server.register();

    const [one, other] = await Promise.all([
      refresh(session),
      refresh(session),
    ]);

    expect(one.refreshToken).toBe(other.refreshToken);
    expect(await refresh(one)).toHaveProperty('accessToken');
  });

  it('retires a token once its successor has been used', async () => {
    const {session} = await server.register();

    await refresh(await refresh(session));

    expect((await refresh(session)).code).toBe('session_ended');
  });

  it('keeps the session when a retired token arrives late', async () => {
    const {session} = await server.register();
    const latest = await refresh(await refresh(session));

    await refresh(session);

    expect(await refresh(latest)).toHaveProperty('accessToken');
  });

  it('refuses a refresh token that has only the right ids', async () => {
    const {session} = await server.register();

    const refreshToken = session.refreshToken.replace(/[^.]+$/, 'guess');

    expect((await refresh({refreshToken})).code).toBe('session_ended');
  });

  it('stores no refresh token', async () => {
    const {session} = await server.register();

    const stored = await server.store.sessions.list(session.account.id);

    expect(JSON.stringify(stored)).not.toContain(
      session.refreshToken.slice(-20),
    );
  });

  it('ends a session that has been idle for half a year', async () => {
    const {session} = await server.register();

    server.passTime(SESSION_IDLE_LIFE + DAY);

    expect((await refresh(session)).code).toBe('session_ended');
  });

  it('sweeps away only the sessions that have not been seen', async () => {
    const idle = await server.register();
    server.passTime(DAY);
    const active = await idle.another('Active');

    await server.store.sessions.removeUnseenSince(
      new Date((await active.pull()).serverTime),
    );

    expect(
      (await active.call('GET /account/devices')).body.devices,
    ).toMatchObject([{name: 'Active'}]);
  });

  it('refuses both tokens after logging out', async () => {
    const {session} = await server.register();

    await server.call('POST /auth/logout', session);

    expect(await statusWith(session)).toBe(401);
    expect((await refresh(session)).code).toBe('session_ended');
  });

  it('leaves other devices signed in after logging out', async () => {
    const phone = await server.register();
    const tablet = await phone.another();

    await server.call('POST /auth/logout', phone.session);

    expect(await statusWith(tablet.session)).toBe(200);
  });
});
