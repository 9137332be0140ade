import {smtpMailer} from '@ustapad/backend/mail/mailer';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {HttpDevice} from '../server/HttpDevice';
import {startInbox} from '../server/inbox';
import {databaseForTest, processForTest} from '../server/perTest';
import {hasPostgres} from '../server/testDatabase';
import {certificateForTest} from './certificateForTest';
import {hasOpenssl} from './programs';

const LOGIN = {username: 'mail@ustapad.test', password: 'p@ss/word#1'};
const USER_INFO = Object.values(LOGIN).map(encodeURIComponent).join(':');

// The two forms of SMTP_URL in docs/server.md.
const TLS = {
  name: 'TLS',
  secure: true,
  urlOf: host => `smtps://${USER_INFO}@${host}`,
};
const STARTTLS = {
  name: 'STARTTLS',
  secure: false,
  urlOf: host => `smtp://${USER_INFO}@${host}?requireTLS=true`,
};

const sendThrough = url =>
  smtpMailer(url, 'no-reply@ustapad.test').send({
    to: 'ali@ustapad.test',
    subject: 'Your code',
    text: '123456',
  });

describe.skipIf(!hasPostgres || !hasOpenssl)('encrypted mail', () => {
  let certificate;
  beforeEach(() => {
    certificate = certificateForTest();
  });

  async function startProvider({secure, urlOf}, disabledCommands = []) {
    const logins = [];
    const inbox = await startInbox({
      secure,
      disabledCommands,
      key: certificate.key,
      cert: certificate.cert,
      allowInsecureAuth: true,
      onAuth({username, password}, session, done) {
        logins.push({username, password, isEncrypted: session.secure});
        done(null, {user: username});
      },
    });
    onTestFinished(inbox.close);
    return {url: urlOf(new URL(inbox.url).host), mails: inbox.mails, logins};
  }

  it.each([TLS, STARTTLS])('signs in and delivers over $name', async form => {
    const {url, mails, logins} = await startProvider(form);
    const server = await processForTest(await databaseForTest(), {
      SMTP_URL: url,
      NODE_EXTRA_CA_CERTS: certificate.file,
    });
    const phone = await HttpDevice.register(server.url);

    await phone.call('POST /auth/reset', {email: phone.email});

    await expect.poll(() => mails[0]?.to).toBe(phone.email);
    expect(logins[0]).toEqual({...LOGIN, isEncrypted: true});
  });

  it.each([TLS, STARTTLS])(
    'gives no password over $name to a certificate that it does not trust',
    async form => {
      const {url, logins} = await startProvider(form);

      await expect(sendThrough(url)).rejects.toThrow(/self.signed/);
      expect(logins).toEqual([]);
    },
  );

  it('gives no password to a server that does not offer STARTTLS', async () => {
    const {url, logins} = await startProvider(STARTTLS, ['STARTTLS']);

    await expect(sendThrough(url)).rejects.toMatchObject({code: 'ETLS'});
    expect(logins).toEqual([]);
  });
});
