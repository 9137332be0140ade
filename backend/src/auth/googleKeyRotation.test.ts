import {GOOGLE_CLIENT_ID} from '@ustapad/dev/server/localGoogle';
import Fastify from 'fastify';
import {exportJWK, generateKeyPair, SignJWT} from 'jose';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';

import {MINUTE, SECOND} from '../clock';
import {GoogleVerifier, publishedKeys} from './GoogleVerifier';

const IDENTITY = {sub: '1', email: 'ali@ustapad.test', email_verified: true};
const REFUSED = {code: 'invalid_google_token'};

/** A public key as Google lists it, and a token that it signed. */
async function aKey(kid) {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  return {
    jwk: {...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig'},
    token: await new SignJWT(IDENTITY)
      .setProtectedHeader({alg: 'RS256', kid})
      .setIssuer('https://accounts.google.com')
      .setAudience(GOOGLE_CLIENT_ID)
      .setExpirationTime('1h')
      .sign(privateKey),
  };
}

const oldKey = await aKey('old');
const newKey = await aKey('new');
const letPass = ms => vi.setSystemTime(Date.now() + ms);

let google, keyServer, verifier;
beforeEach(async () => {
  vi.useFakeTimers({toFake: ['Date']});
  google = {keys: [oldKey.jwk], status: 200, fetches: 0};
  keyServer = Fastify({forceCloseConnections: true});
  keyServer.get('/', (_request, reply) => {
    google.fetches += 1;
    reply.code(google.status).send({keys: google.keys});
  });
  const keys = publishedKeys(
    await keyServer.listen({host: '127.0.0.1', port: 0}),
  );
  verifier = new GoogleVerifier(
    {clientIds: [GOOGLE_CLIENT_ID], keys},
    Date.now,
  );
  await verifier.verify(oldKey.token);
});
afterEach(async () => {
  vi.useRealTimers();
  await keyServer.close();
});

it('accepts a new key half a minute after it last fetched them', async () => {
  google.keys = [oldKey.jwk, newKey.jwk];
  letPass(30 * SECOND);

  expect(await verifier.verify(newKey.token)).toEqual(IDENTITY);
});

it('accepts the old key while both are published', async () => {
  google.keys = [newKey.jwk, oldKey.jwk];
  letPass(10 * MINUTE);

  expect(await verifier.verify(oldKey.token)).toEqual(IDENTITY);
});

it('refuses a withdrawn key after ten minutes', async () => {
  google.keys = [newKey.jwk];
  letPass(10 * MINUTE);

  await expect(verifier.verify(oldKey.token)).rejects.toMatchObject(REFUSED);
});

it('does not fetch the keys for every token that names an unknown one', async () => {
  await expect(verifier.verify(newKey.token)).rejects.toMatchObject(REFUSED);

  expect(google.fetches).toBe(1);
});

it('takes up a new key as soon as an outage at Google ends', async () => {
  google.keys = [newKey.jwk];
  google.status = 503;
  letPass(MINUTE);
  await expect(verifier.verify(newKey.token)).rejects.toMatchObject({
    code: 'unavailable',
  });

  google.status = 200;

  expect(await verifier.verify(newKey.token)).toEqual(IDENTITY);
});
