import {newEmail, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {
  GOOGLE_CLIENT_ID,
  localGoogle,
  noGoogle,
  signGoogleToken,
} from '@ustapad/dev/server/localGoogle';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {startStandInServer} from '@ustapad/dev/server/standInServer';
import {
  createRemoteJWKSet,
  decodeJwt,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import {expect, it, onTestFinished} from 'vitest';

import {GoogleVerifier} from './GoogleVerifier';

describeOnBothStores('signing in with Google', {}, server => {
  const send = async (idToken, password) =>
    (await server.call('POST /auth/google', {idToken, password})).body;
  const signIn = async (claims, password) =>
    send(await server.signGoogleToken(claims), password);
  const validClaims = async () =>
    decodeJwt(await server.signGoogleToken({email: newEmail()}));

  it("tells the panel the web client's id", async () => {
    expect((await server.call('GET /auth/options')).body).toEqual({
      googleClientId: GOOGLE_CLIENT_ID,
    });
  });

  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'makes an account for a token issued by %s',
    async iss => {
      const email = newEmail();

      expect(await signIn({email, iss})).toMatchObject({account: {email}});
    },
  );

  it('finds the account by its subject after the address has changed', async () => {
    const first = await signIn({email: newEmail(), sub: 'moved'});

    const later = await signIn({email: newEmail(), sub: 'moved'});

    expect(later.account.id).toBe(first.account.id);
  });

  it.each([
    ['another audience', {aud: 'another-app'}],
    ['another issuer', {iss: 'https://issuer.test'}],
    ['a past expiry', {exp: 1}],
    ['no expiry', {exp: undefined}],
    ['an unverified email', {email_verified: false}],
  ])('refuses a token with %s', async (_fault, claims) => {
    expect((await signIn({email: newEmail(), ...claims})).code).toBe(
      'invalid_google_token',
    );
  });

  it('refuses a token signed with another key', async () => {
    const {privateKey} = await generateKeyPair('RS256');
    const token = await new SignJWT(await validClaims())
      .setProtectedHeader({alg: 'RS256'})
      .sign(privateKey);

    expect((await send(token)).code).toBe('invalid_google_token');
  });

  it('refuses an unsigned token', async () => {
    const token = new UnsecuredJWT(await validClaims()).encode();

    expect((await send(token)).code).toBe('invalid_google_token');
  });

  it('asks for the password of an account that has the same email', async () => {
    const {email} = await server.register();

    expect((await signIn({email})).code).toBe('google_needs_password');
  });

  it('does not join that account on a wrong password', async () => {
    const {email} = await server.register();

    expect((await signIn({email}, 'not the password')).code).toBe(
      'wrong_credentials',
    );
    expect((await signIn({email})).code).toBe('google_needs_password');
  });

  it('joins that account for good once the password is given', async () => {
    const {email, session} = await server.register();

    await signIn({email}, TEST_PASSWORD);

    expect((await signIn({email})).account).toEqual(session.account);
  });

  it('lets no password into an account that has none', async () => {
    const email = newEmail();
    await signIn({email});

    expect(
      (await server.call('POST /auth/login', {email, password: ''})).status,
    ).toBe(401);
  });
});

const verifyWith = async settings =>
  new GoogleVerifier(settings, Date.now).verify(
    await signGoogleToken({email: newEmail()}),
  );

it('refuses every token when no client id is set', async () => {
  await expect(verifyWith(noGoogle)).rejects.toMatchObject({
    code: 'invalid_google_token',
  });
});

it('is unavailable while the keys cannot be fetched', async () => {
  const keyServer = await startStandInServer();
  onTestFinished(keyServer.close);
  keyServer.setConditions({offline: true});
  const keys = createRemoteJWKSet(new URL(keyServer.url));

  await expect(verifyWith({...localGoogle, keys})).rejects.toMatchObject({
    code: 'unavailable',
  });
});
