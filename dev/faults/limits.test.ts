import {gzipSync} from 'node:zlib';

import {MAX_PUSH_BYTES, MAX_PUSH_CHANGES} from '@ustapad/core/contract/sync';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {aCustomer, aTag} from '../builders/records';
import {HttpDevice} from '../server/HttpDevice';
import {databaseForTest, processForTest} from '../server/perTest';
import {startServerProcess} from '../server/serverProcess';
import {createTestDatabase, hasPostgres} from '../server/testDatabase';
import {aJpeg, aPicture} from '../server/testPhotos';

const SMALL_HEAP = {NODE_OPTIONS: '--max-old-space-size=512'};
const GZIPPED = {'content-encoding': 'gzip'};

const times = (length, make) => Array.from({length}, make);
const filledWith = piece => piece.repeat((MAX_PUSH_BYTES - 20) / piece.length);
const pushOf = customers => ({
  changes: customers.map(record => ({collection: 'customers', record})),
});
const wordyCustomers = count =>
  times(count, () => aCustomer({notes: 'ş'.padEnd(LIMITS.notes, ', ')}));

describe.skipIf(!hasPostgres)('a server with 512 MB of heap', () => {
  let database, server, phone;
  beforeAll(async () => {
    database = await createTestDatabase();
    server = await startServerProcess(database.url, SMALL_HEAP);
  });
  beforeEach(async () => {
    phone = await HttpDevice.register(server.url);
  });
  afterAll(async () => {
    await server?.stop('SIGKILL');
    await database.drop();
  });

  /** The different answers to calls made at once: an error's code, or else the status. */
  async function outcomesOf(count, call) {
    const answers = await Promise.all(times(count, call));
    return [...new Set(answers.map(({status, body}) => body.code ?? status))];
  }

  it.each([
    ['millions of empty objects', `{"changes":[${filledWith('{},')}0]}`],
    [
      'one change of millions of values',
      `{"changes":[[${filledWith('[],')}0]]}`,
    ],
    ['lists millions deep', filledWith('[')],
    ['one byte too many', ' '.repeat(MAX_PUSH_BYTES + 1)],
  ])('refuses 12 simultaneous pushes of %s', async (_kind, json) => {
    const body = Buffer.from(json);

    expect(await outcomesOf(12, () => phone.call('POST /sync', body))).toEqual([
      'too_large',
    ]);
  });

  it.each(['POST /sync', 'POST /auth/login'])(
    'refuses gzip that expands a thousandfold at %s',
    async route => {
      const body = gzipSync(Buffer.alloc(15_000_000, ' '));

      expect(
        await outcomesOf(12, () => phone.call(route, body, GZIPPED)),
      ).toEqual(['too_large']);
    },
  );

  it('refuses a push that would inflate to a gigabyte', async () => {
    const part = gzipSync(Buffer.alloc(10_000_000, ' '));
    const body = Buffer.concat(times(100, () => part));

    expect(
      await outcomesOf(12, () => phone.call('POST /sync', body, GZIPPED)),
    ).toEqual(['too_large']);
  });

  it.each([
    ['of one byte too many', () => Buffer.alloc(LIMITS.photoBytes + 1)],
    [
      'that hide 100 megapixels',
      () => aPicture(10_000, 10_000).png().toBuffer(),
    ],
    ['a million pixels wide', () => aPicture(1_000_000, 2).png().toBuffer()],
  ])('refuses 12 simultaneous photos %s', async (_kind, makeFile) => {
    const file = await makeFile();

    expect(await outcomesOf(12, () => phone.upload(file))).toEqual([
      'photo_too_large',
    ]);
  });

  it('refuses the record after the millionth', async () => {
    await database.query('update books set record_count = 999999');
    const [last, oneMore] = [aTag(), aTag()];

    const {refused} = await phone.push('tags', last, oneMore);

    expect(refused).toEqual([{id: oneMore.id, code: 'record_limit'}]);
  });

  it('refuses a record once the account holds 512 MB of them', async () => {
    await database.query('update books set record_bytes = 512 * 1024 ^ 2');
    const tag = aTag();

    const {refused} = await phone.push('tags', tag);

    expect(refused).toEqual([{id: tag.id, code: 'record_limit'}]);
  });

  it.each([
    ['takes an edit that adds bytes from an account of 512 MB', 512, []],
    ['refuses it from an account of 576 MB', 576, [{code: 'record_limit'}]],
  ])('%s', async (_name, megabytes, refusals) => {
    const customer = aCustomer();
    await phone.push('customers', customer);
    await database.query('update books set record_bytes = $1', [
      megabytes * 1024 ** 2,
    ]);

    const {refused} = await phone.push('customers', {
      ...customer,
      notes: 'The side gate sticks.',
      updatedAt: '2030-01-01T00:00:00.000Z',
    });

    expect(refused).toMatchObject(refusals);
  });

  it('takes a shortened note from an account that is full', async () => {
    const [customer] = wordyCustomers(1);
    await phone.push('customers', customer);
    await database.query('update books set record_bytes = 576 * 1024 ^ 2');

    const {refused} = await phone.push('customers', {
      ...customer,
      notes: null,
      updatedAt: '2030-01-01T00:00:00.000Z',
    });

    expect(refused).toEqual([]);
  });

  it("answers 1,000 simultaneous first pulls of long notes, and takes another account's save meanwhile", async () => {
    await phone.push('customers', ...wordyCustomers(300));
    const other = await HttpDevice.register(server.url);

    const pulls = times(1000, () =>
      phone.call('GET /sync?since=0').then(({status}) => status),
    );
    const saved = other.push('tags', aTag()).then(() => 'the save');

    expect(await Promise.race([saved, Promise.all(pulls)])).toBe('the save');
    expect([200, 429, 503]).toEqual(
      expect.arrayContaining(await Promise.all(pulls)),
    );
  });

  it("takes another account's photo while sixty of one account's wait", async () => {
    const other = await HttpDevice.register(server.url);
    const picture = await aPicture(1000, 1000).png().toBuffer();
    const uploads = times(60, () => phone.upload(picture));
    await Promise.race(uploads);

    const all = Promise.all(uploads);
    const first = await Promise.race([other.upload(picture), all]);
    await all;

    expect(first.status).toBe(200);
  });

  it('refuses a photo once the account holds 5 GB of them', async () => {
    await database.query('update books set photo_bytes = 5 * 1024 ^ 3');

    expect((await phone.upload(await aJpeg())).body.code).toBe('photo_quota');
  });

  it('takes a push with as many values as the app can send', async () => {
    const tagIds = times(LIMITS.tagsPerCustomer, () => aTag().id);
    const customers = times(MAX_PUSH_CHANGES, () => aCustomer({tagIds}));

    expect((await phone.push('customers', ...customers)).refused).toEqual([]);
  });

  it('takes full pushes from 40 accounts at once, which together outweigh its heap', async () => {
    const body = gzipSync(JSON.stringify(pushOf(wordyCustomers(800))));
    // With the other tests' accounts, these would pass the limit on registering.
    const ownServer = await processForTest(await databaseForTest(), SMALL_HEAP);
    const phones = await Promise.all(
      times(40, () => HttpDevice.register(ownServer.url)),
    );

    const outcomes = await outcomesOf(40, (_, index) =>
      phones[index].call('POST /sync', body, GZIPPED),
    );

    expect(outcomes).toEqual([200]);
  }, 180_000);
});
