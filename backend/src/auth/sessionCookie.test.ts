import {COOKIE_SESSION_HEADER} from '@ustapad/core/contract/auth';
import {newEmail, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {buildStandInApp} from '@ustapad/dev/server/standInApp';
import {afterAll, expect, it} from 'vitest';

const {app} = buildStandInApp();
afterAll(() => app.close());

const AS_BROWSER = {[COOKIE_SESSION_HEADER]: '1'};
const post = (url, headers, body = {}) =>
  app.inject({method: 'POST', url, headers, body});
const register = (headers = {}) =>
  post(
    '/auth/register',
    {...AS_BROWSER, ...headers},
    {email: newEmail(), password: TEST_PASSWORD},
  );
const cookieOf = reply => reply.headers['set-cookie'].split(';')[0];

it('hands a browser its refresh token only in a cookie that scripts cannot read', async () => {
  const reply = await register();

  expect(reply.json()).not.toHaveProperty('refreshToken');
  expect(reply.cookies).toMatchObject([
    {httpOnly: true, sameSite: 'Strict', path: '/auth'},
  ]);
});

it.each([
  ['https://ustapad.test', true],
  ['http://localhost:3000', undefined],
])(
  'marks the cookie Secure only for an HTTPS page: %s',
  async (origin, secure) => {
    expect((await register({origin})).cookies[0].secure).toBe(secure);
  },
);

it('rotates the cookie on a refresh', async () => {
  const cookie = cookieOf(await register());

  const reply = await post('/auth/refresh', {...AS_BROWSER, cookie});

  expect(Object.keys(reply.json())).toEqual(['accessToken', 'account']);
  expect(cookieOf(reply)).not.toBe(cookie);
});

it('does not read the cookie without the header', async () => {
  const cookie = cookieOf(await register());

  expect((await post('/auth/refresh', {cookie})).json().code).toBe(
    'session_ended',
  );
});

it('leaves the cookie alone when it refuses a refresh', async () => {
  const reply = await post('/auth/refresh', {
    ...AS_BROWSER,
    cookie: 'ustapad_session=old',
  });

  expect(reply).toMatchObject({statusCode: 401, cookies: []});
});

it('ends the session and clears the cookie on logging out', async () => {
  const headers = {...AS_BROWSER, cookie: cookieOf(await register())};

  const reply = await post('/auth/logout', headers);

  expect(reply.cookies).toMatchObject([{value: ''}]);
  expect((await post('/auth/refresh', headers)).statusCode).toBe(401);
});
