import {gzipSync} from 'node:zlib';

import {MAX_PUSH_BYTES} from '@ustapad/core/contract/sync';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {beforeEach, describe, expect, it} from 'vitest';

import {aCustomer, aTag} from '../builders/records';
import {HttpDevice} from '../server/HttpDevice';
import {
  databaseForTest,
  processForTest,
  serverForTest,
} from '../server/perTest';
import {pullDuring} from '../server/pullDuring';
import {hasPostgres} from '../server/testDatabase';
import {nginxForTest} from './nginxForTest';
import {hasNginx} from './programs';

const CUSTOMERS = 750;

function pushOfSize(bytes) {
  const changes = Array.from({length: CUSTOMERS}, () => ({
    collection: 'customers',
    record: aCustomer({notes: 'n'.repeat(LIMITS.notes)}),
  }));
  const body = Buffer.alloc(bytes, ' ');
  body.write(JSON.stringify({changes}));
  return body;
}

describe.skipIf(!hasPostgres || !hasNginx)("the manual's nginx block", () => {
  let server, nginx, phone;
  beforeEach(async () => {
    server = await serverForTest(await databaseForTest());
    nginx = await nginxForTest(server.url);
    phone = await HttpDevice.register(nginx.url);
  });

  it("brings another device's edit to a waiting pull", async () => {
    const other = await phone.another();
    const tag = aTag();

    const {body} = await pullDuring(server, phone, () =>
      other.push('tags', tag),
    );

    expect(body.changes).toMatchObject([{record: {id: tag.id}}]);
  });

  it('lets a pull wait its whole 25 seconds', async () => {
    const {cursor} = await phone.pull();

    expect(await phone.pull(cursor, 25)).toMatchObject({changes: [], cursor});
  });

  it.each([
    ['plain', body => body, {}],
    ['gzipped', gzipSync, {'content-encoding': 'gzip'}],
  ])('passes a %s push of 8 MB', async (_kind, encode, headers) => {
    await phone.call('POST /sync', encode(pushOfSize(MAX_PUSH_BYTES)), headers);

    expect(await phone.records()).toHaveLength(CUSTOMERS);
  });

  it('leaves a push of one byte too many for the server to refuse', async () => {
    const push = pushOfSize(MAX_PUSH_BYTES + 1);

    expect((await phone.call('POST /sync', push)).body.code).toBe('too_large');
  });

  it('tells a large push that its token is not valid', async () => {
    const {body} = await phone.call('POST /sync', pushOfSize(MAX_PUSH_BYTES), {
      authorization: 'Bearer stale',
    });

    expect(body.code).toBe('unauthorized');
  });

  it("keeps a statement link's address out of the access log", async () => {
    await phone.call('GET /s/the-secret');
    await phone.call('GET /account');

    await expect.poll(nginx.logs).toContain('/account');
    expect(nginx.logs()).not.toContain('the-secret');
  });

  it('keeps it out of the error log while the server is down', async () => {
    const stopped = await processForTest(await databaseForTest());
    nginx = await nginxForTest(stopped.url);
    await stopped.stop('SIGKILL');

    await fetch(`${nginx.url}/s/the-secret`);
    await fetch(`${nginx.url}/account`);

    await expect.poll(nginx.logs).toContain('Connection refused');
    expect(nginx.logs()).not.toContain('the-secret');
  });
});
