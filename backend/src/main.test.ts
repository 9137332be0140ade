import {aCustomer} from '@ustapad/dev/builders/records';
import {HttpDevice, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {databaseForTest, processForTest} from '@ustapad/dev/server/perTest';
import {runMain, settingsFor} from '@ustapad/dev/server/serverProcess';
import {hasPostgres} from '@ustapad/dev/server/testDatabase';
import {aPicture} from '@ustapad/dev/server/testPhotos';
import {beforeEach, describe, expect, it, vi} from 'vitest';

it('refuses to start without its settings', async () => {
  const {exited, log} = runMain({});

  expect(await exited).toBe(1);
  expect(log).toContain('SESSION_SECRET is missing');
});

describe.skipIf(!hasPostgres)('the server process', () => {
  let database, server, phone;
  beforeEach(async () => {
    database = await databaseForTest();
    server = await processForTest(database);
    phone = await HttpDevice.register(server.url);
  });

  async function askForMail() {
    await phone.call('POST /auth/reset', {email: phone.email, language: 'tr'});
    const mail = await vi.waitUntil(
      () => server.inbox.mails.find(({subject}) => subject.includes('şifre')),
      20_000,
    );
    return {...mail, code: mail.text.match(/\d{8}/)[0]};
  }
  const confirm = code =>
    phone.call('POST /auth/reset/confirm', {
      email: phone.email,
      code,
      password: TEST_PASSWORD,
    });

  async function hasReadAPage() {
    const readers = await database.query(
      'select from pg_stat_activity where datname = current_database() and query like $1',
      ['%with changes as%'],
    );
    return readers.length > 0;
  }

  it('mails a working reset code over SMTP', async () => {
    const mail = await askForMail();

    expect(mail).toMatchObject({
      to: phone.email,
      subject: 'Ustapad şifre sıfırlama kodunuz',
    });
    expect((await confirm(mail.code)).status).toBe(204);
  });

  it('takes every format whose decoder it leaves unblocked', async () => {
    const upload = async format =>
      (await phone.upload(await aPicture().toFormat(format).toBuffer())).status;

    expect(
      await Promise.all(['jpeg', 'png', 'webp', 'gif'].map(upload)),
    ).toEqual([200, 200, 200, 200]);
  });

  it('answers waiting pulls and exits cleanly on SIGTERM', async () => {
    const pull = phone.pull(0, 25);
    await vi.waitUntil(hasReadAPage, 20_000);

    expect(await Promise.all([server.stop(), pull])).toMatchObject([
      0,
      {changes: []},
    ]);
  });

  it("begins a new epoch on the operator's command", async () => {
    const {epoch} = await phone.pull();

    const command = runMain(
      settingsFor(database.url, server.inbox),
      'new-epoch',
    );

    expect(await command.exited).toBe(0);
    expect((await phone.pull()).epoch).not.toBe(epoch);
  });

  const deleteAsOperator = email =>
    runMain(settingsFor(database.url, server.inbox), 'delete-account', email)
      .exited;

  it('tells a phone that the operator deleted its account', async () => {
    await deleteAsOperator(phone.email.toUpperCase());

    const {refreshToken} = phone.session;
    const {body} = await phone.call('POST /auth/refresh', {refreshToken});
    expect(body.reason).toBe('account_deleted');
  });

  it('fails when the operator names an email that has no account', async () => {
    expect(await deleteAsOperator('nobody@example.com')).toBe(1);
  });

  it('logs no password, token, code, email or customer text', async () => {
    await database.query('alter table customers add check (false)');
    await expect(
      phone.push('customers', aCustomer({name: 'Zeynep'})),
    ).rejects.toThrow('server_error');
    await phone.call('GET /customers?search=Zeynep');
    const {code} = await askForMail();
    await confirm(code);
    await server.stop();

    const log = server.log.join('\n');
    const {accessToken, refreshToken} = phone.session;
    const secrets = [
      TEST_PASSWORD,
      accessToken,
      refreshToken,
      code,
      phone.email,
      'Zeynep',
    ];
    expect(log).toContain('"code":"23514"');
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });
});
