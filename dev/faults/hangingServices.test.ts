import {once} from 'node:events';
import {createServer} from 'node:net';

import pg from 'pg';
import {describe, expect, it, onTestFinished} from 'vitest';

import {callApi, HttpDevice} from '../server/HttpDevice';
import {
  databaseForTest,
  processForTest,
  serverForTest,
} from '../server/perTest';
import {hasPostgres} from '../server/testDatabase';

describe.skipIf(!hasPostgres)('the health check', () => {
  it('fails while the database does not answer', async () => {
    const database = await databaseForTest();
    const server = await serverForTest(database);
    const blocker = new pg.Client(database.url);
    await blocker.connect();
    onTestFinished(() => blocker.end());

    await blocker.query('begin; lock table attempts');

    expect((await callApi(server.url, 'GET /health')).status).toBe(503);
  });

  it('fails while the database is read-only', async () => {
    const database = await databaseForTest();
    const phone = await HttpDevice.register(
      (await serverForTest(database)).url,
    );
    const [{name}] = await database.query('select current_database() as name');

    await database.query(
      `alter database ${name} set default_transaction_read_only = on`,
    );
    await database.takeDown();
    await database.bringUp();

    await expect
      .poll(() => phone.call('GET /account'))
      .toMatchObject({status: 200});
    expect((await phone.call('GET /health')).status).toBe(503);
  });
});

describe.skipIf(!hasPostgres)('stopping the server', () => {
  it('does not wait for a hanging SMTP server to time out', async () => {
    const smtp = createServer(socket => socket.resume().write('220 Ready\r\n'));
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void smtp.close());
    const server = await processForTest(await databaseForTest(), {
      SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`,
    });
    const connected = once(smtp, 'connection');
    const phone = await HttpDevice.register(server.url);
    await phone.call('POST /auth/reset', {email: phone.email});
    await connected;

    expect(await server.stop()).toBe(0);
    expect(server.log.join()).not.toContain('ETIMEDOUT');
  });
});
