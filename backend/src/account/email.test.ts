import {codeIn} from '@ustapad/dev/server/codeIn';
import {
  HttpDevice,
  newEmail,
  TEST_PASSWORD,
} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it, vi} from 'vitest';

import {RATE_LIMITS} from '../auth/RateLimiter';
import {MINUTE} from '../clock';
import {EMAIL_CODE_HOURS} from './email.service';

describeOnBothStores('an account’s email', {}, server => {
  const lastMailTo = email => server.mails.findLast(mail => mail.to === email);
  const details = async phone => (await phone.call('GET /account')).body;
  const confirm = (phone, email, code = codeIn(lastMailTo(email))) =>
    phone.call('POST /account/email/confirm', {email, code});
  const askToChange = (phone, email, password = TEST_PASSWORD) =>
    phone.call('POST /account/email', {email, password});
  const signIn = email =>
    server.call('POST /auth/login', {email, password: TEST_PASSWORD});

  async function beginChange() {
    const phone = await server.register();
    const email = newEmail();
    await askToChange(phone, email);
    return {phone, email};
  }

  it('is confirmed by the code mailed at registration', async () => {
    const phone = await server.register();

    await confirm(phone, phone.email);

    expect((await details(phone)).isEmailConfirmed).toBe(true);
  });

  it('is written to in the language of the registration', async () => {
    const email = newEmail();

    await server.call('POST /auth/register', {
      email,
      password: TEST_PASSWORD,
      language: 'tr',
    });

    expect(lastMailTo(email).subject).toContain('doğrulama');
  });

  it('counts as confirmed when Google made the account', async () => {
    const idToken = await server.signGoogleToken({email: newEmail()});

    const phone = await HttpDevice.signIn(server.url, 'POST /auth/google', {
      idToken,
    });

    expect((await details(phone)).isEmailConfirmed).toBe(true);
  });

  it('counts as confirmed once Google is joined to the account', async () => {
    const phone = await server.register();
    const idToken = await server.signGoogleToken({email: phone.email});

    await server.call('POST /auth/google', {idToken, password: TEST_PASSWORD});

    expect((await details(phone)).isEmailConfirmed).toBe(true);
  });

  it('refuses an expired code', async () => {
    const first = await server.register();
    server.passTime(EMAIL_CODE_HOURS * 60 * MINUTE);

    const {body} = await confirm(await first.another(), first.email);

    expect(body.code).toBe('invalid_email_code');
  });

  it('takes only the newest code', async () => {
    const phone = await server.register();
    const older = codeIn(lastMailTo(phone.email));

    await phone.call('POST /account/email/code', {});

    expect((await confirm(phone, phone.email, older)).status).toBe(400);
    expect((await confirm(phone, phone.email)).status).toBe(204);
  });

  it('answers a repeated confirmation as the first', async () => {
    const {phone, email} = await beginChange();
    await confirm(phone, email);

    expect((await confirm(phone, email)).status).toBe(204);
  });

  it('stays as it was until the new address is confirmed', async () => {
    const {phone} = await beginChange();

    expect((await details(phone)).email).toBe(phone.email);
  });

  it('signs in by the new address alone after a change', async () => {
    const {phone, email} = await beginChange();

    await confirm(phone, email);

    expect((await signIn(email)).status).toBe(200);
    expect((await signIn(phone.email)).status).toBe(401);
  });

  it('voids a reset code that went to the old address', async () => {
    const {phone, email} = await beginChange();
    const next = server.mails.length;
    await server.call('POST /auth/reset', {email: phone.email});
    const code = codeIn(await vi.waitUntil(() => server.mails[next], 20_000));

    await confirm(phone, email);

    for (const address of [phone.email, email]) {
      const reset = {email: address, code, password: 'a stranger’s password'};
      const {body} = await server.call('POST /auth/reset/confirm', reset);
      expect(body.code).toBe('invalid_reset_code');
    }
  });

  it('needs the password to change', async () => {
    const email = newEmail();

    const {body} = await askToChange(await server.register(), email, 'a guess');

    expect(body.code).toBe('wrong_credentials');
    expect(lastMailTo(email)).toBeUndefined();
  });

  it('refuses a code that went to another address', async () => {
    const phone = await server.register();

    const {body} = await confirm(
      phone,
      newEmail(),
      codeIn(lastMailTo(phone.email)),
    );

    expect(body.code).toBe('invalid_email_code');
  });

  it('cannot change to another account’s address', async () => {
    const other = await server.register();

    const {body} = await askToChange(await server.register(), other.email);

    expect(body.code).toBe('email_taken');
  });

  it('cannot change to an address that was registered meanwhile', async () => {
    const {phone, email} = await beginChange();
    const code = codeIn(lastMailTo(email));
    await HttpDevice.register(server.url, email);

    expect((await confirm(phone, email, code)).body.code).toBe('email_taken');
  });

  it('limits the guesses at a code', async () => {
    const phone = await server.register();
    for (let i = 0; i < RATE_LIMITS.emailCodeGuessesPerAccount.points; i++)
      await confirm(phone, phone.email, 'a guess');

    expect((await confirm(phone, phone.email)).status).toBe(429);
  });

  it('limits the mails that one account sends', async () => {
    const phone = await server.register();
    for (let i = 0; i < RATE_LIMITS.emailCodesPerAccount.points; i++)
      await askToChange(phone, newEmail());

    expect((await askToChange(phone, newEmail())).status).toBe(429);
  });
});
