import {newEmail} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it, vi} from 'vitest';

import {MINUTE} from '../clock';
import {RATE_LIMITS} from './RateLimiter';
import {RESET_CODE_MINUTES} from './reset.service';

const password = 'a brand new password';

describeOnBothStores('resetting a password', {}, server => {
  const confirm = (email, code) =>
    server.call('POST /auth/reset/confirm', {email, code, password});

  async function askForMail(body, headers) {
    const next = server.mails.length;
    await server.call('POST /auth/reset', body, headers);
    return vi.waitUntil(() => server.mails[next], 20_000);
  }
  const askForCode = async email =>
    (await askForMail({email})).text.match(/\d{8}/)[0];

  it('sets the new password', async () => {
    const {email} = await server.register();

    await confirm(email, await askForCode(email));

    expect(
      (await server.call('POST /auth/login', {email, password})).status,
    ).toBe(200);
  });

  it('ends every session, a waiting pull included', async () => {
    const phone = await server.register();
    const code = await askForCode(phone.email);

    const pull = await server.pullDuring(phone, () =>
      confirm(phone.email, code),
    );

    expect(pull.status).toBe(401);
  });

  it('writes in the language of the request', async () => {
    const {email} = await server.register();

    expect((await askForMail({email, language: 'tr'})).subject).toContain(
      'şifre',
    );
  });

  it("falls back on the device's language", async () => {
    const {email} = await server.register();

    const mail = await askForMail(
      {email},
      {'accept-language': 'tr-TR,tr;q=0.9'},
    );

    expect(mail.subject).toContain('şifre');
  });

  it('answers an unknown address as any other, and mails nothing', async () => {
    const email = newEmail();

    const {status} = await server.call('POST /auth/reset', {email});

    expect(status).toBe(204);
    expect(server.mails.map(mail => mail.to)).not.toContain(email);
  });

  it('lets a code work once, even when sent twice at once', async () => {
    const {email} = await server.register();
    const code = await askForCode(email);

    const answers = await Promise.all([
      confirm(email, code),
      confirm(email, code),
    ]);

    expect(answers.map(answer => answer.status).sort()).toEqual([204, 400]);
  });

  it('refuses an expired code', async () => {
    const {email} = await server.register();
    const code = await askForCode(email);

    server.passTime(RESET_CODE_MINUTES * MINUTE);

    expect((await confirm(email, code)).body.code).toBe('invalid_reset_code');
  });

  it('refuses a code once a newer one has been sent', async () => {
    const {email} = await server.register();
    const older = await askForCode(email);

    await askForCode(email);

    expect((await confirm(email, older)).body.code).toBe('invalid_reset_code');
  });

  it("refuses another account's code", async () => {
    const [owner, other] = [await server.register(), await server.register()];
    await askForCode(owner.email);

    const {body} = await confirm(owner.email, await askForCode(other.email));

    expect(body.code).toBe('invalid_reset_code');
  });

  it('refuses even the right code after a few wrong guesses', async () => {
    const {email} = await server.register();
    const code = await askForCode(email);

    for (
      let guess = 0;
      guess < RATE_LIMITS.codeGuessesPerClaimant.points;
      guess++
    ) {
      await confirm(email, 'wrong');
    }

    expect((await confirm(email, code)).body.code).toBe('too_many_requests');
  });

  it('limits the mails to one address', async () => {
    const {email} = await server.register();

    for (
      let sent = 0;
      sent < RATE_LIMITS.resetMailsPerClaimant.points;
      sent++
    ) {
      await askForCode(email);
    }

    expect((await server.call('POST /auth/reset', {email})).status).toBe(429);
  });
});
