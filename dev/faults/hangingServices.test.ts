import {once} from 'node:events';
import {createServer} from 'node:net';

import {CONNECTIONS} from '@ustapad/backend/database/connections';
import {describe, expect, it, onTestFinished} from 'vitest';

import {callApi, HttpDevice} from '../server/HttpDevice';
import {
  databaseForTest,
  processForTest,
  serverForTest,
} from '../server/perTest';
import {hasPostgres} from '../server/testDatabase';
import {freezableDatabase} from './freezableDatabase';

describe.skipIf(!hasPostgres)('the health check', () => {
  it('fails at its own deadline while the database is frozen', async () => {
    const database = await freezableDatabase();
    const server = await serverForTest(database);
    onTestFinished(database.thaw);

    database.freeze();

    expect(await callApi(server.url, 'GET /health')).toMatchObject({
      status: 503,
      body: {message: 'The database does not answer.'},
    });
  });

  it('passes again after a freeze in which checks took every connection', async () => {
    const database = await freezableDatabase();
    const server = await serverForTest(database);
    const check = () => callApi(server.url, 'GET /health');
    database.freeze();
    await Promise.all(Array.from({length: 2 * CONNECTIONS}, check));

    database.thaw();

    await expect.poll(check).toMatchObject({status: 200});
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
  it('does not wait for a frozen database', async () => {
    const database = await freezableDatabase();
    const server = await processForTest(database);
    database.freeze();
    await callApi(server.url, 'GET /health');

    expect(await server.stop()).toBe(0);
  });

  it('does not wait for a hanging SMTP server to time out', async () => {
    const smtp = createServer(socket => {
      // The server exits without saying goodbye.
      socket.on('error', () => undefined);
      socket.resume().write('220 Ready\r\n');
    });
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
