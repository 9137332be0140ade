import {newEmail, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it} from 'vitest';

describeOnBothStores('signing in with a password', {}, server => {
  const register = (email, password = TEST_PASSWORD) =>
    server.call('POST /auth/register', {email, password});
  const logIn = (email, password = TEST_PASSWORD) =>
    server.call('POST /auth/login', {email, password});

  it('gives a new account both tokens', async () => {
    const email = newEmail();

    expect((await register(email)).body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      account: {id: expect.any(String), email},
    });
  });

  it('matches an email whatever its case and outer spaces', async () => {
    const registered = await register('ismail@ustapad.test');

    const loggedIn = await logIn('  İsmail@Ustapad.TEST ');

    expect(loggedIn.body.account).toEqual(registered.body.account);
  });

  it('gives an email to only one of two who register it at once', async () => {
    const email = newEmail();

    const answers = await Promise.all([register(email), register(email)]);

    expect(answers.map(({body}) => body.code).sort()).toEqual([
      'email_taken',
      undefined,
    ]);
  });

  it('refuses a short password', async () => {
    expect((await register(newEmail(), '1234567')).body.code).toBe(
      'weak_password',
    );
  });

  it.each([
    'ismail',
    'ali@gmail',
    'ali@gmail.c',
    'ali.@gmail.com',
    'a..li@gmail.com',
  ])('refuses to register %s', async email => {
    expect((await register(email)).body.code).toBe('invalid_email');
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const {email} = await server.register();

    const wrong = await logIn(email, 'not the password');
    const unknown = await logIn(newEmail());

    expect(wrong).toMatchObject({
      status: 401,
      body: {code: 'wrong_credentials'},
    });
    expect(unknown.body).toEqual(wrong.body);
  });
});
