import {gzipSync} from 'node:zlib';

import {MAX_PUSH_BYTES, MAX_PUSH_CHANGES} from '@ustapad/core/contract/sync';
import {aCustomer, aPayment, aTag} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

const customer = aCustomer();
const version = (name, year) => ({
  ...customer,
  name,
  updatedAt: `${year}-01-01T00:00:00.000Z`,
});

describeOnBothStores('a push', {limits: {accountRecords: 3}}, server => {
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });
  const names = async () => (await phone.records()).map(record => record.name);
  const pushGzipped = body =>
    phone.call('POST /sync', gzipSync(JSON.stringify(body)), {
      'content-encoding': 'gzip',
    });

  it('replaces a record with a later stamp, which it leaves as it is', async () => {
    await phone.push('customers', version('First', 2021));

    await phone.push('customers', version('Later', 2999));

    expect(await phone.records()).toMatchObject([
      {name: 'Later', updatedAt: '2999-01-01T00:00:00.000Z'},
    ]);
  });

  it.each([
    ['an earlier', 2020],
    ['the same', 2021],
  ])('changes nothing with %s stamp', async (_stamp, year) => {
    await phone.push('customers', version('First', 2021));
    const before = await phone.pull();

    const {refused} = await phone.push('customers', version('Other', year));

    expect(refused).toEqual([]);
    expect(await phone.pull()).toEqual(before);
  });

  it('keeps the first with the latest stamp among duplicates', async () => {
    await phone.push(
      'customers',
      version('A', 2021),
      version('B', 2023),
      version('C', 2023),
      version('D', 2022),
    );

    expect(await names()).toEqual(['B']);
  });

  it('keeps apart records of two collections that share an id', async () => {
    const changes = [
      {collection: 'customers', record: version('Customer', 2021)},
      {collection: 'tags', record: aTag({id: customer.id, name: 'Tag'})},
    ];

    await phone.call('POST /sync', {changes});

    expect(await names()).toEqual(['Customer', 'Tag']);
  });

  it("fills in what a record with only the specification's fields lacks", async () => {
    await phone.push('payments', aPayment({kind: undefined, jobId: undefined}));

    expect(await phone.records()).toMatchObject([
      {kind: 'payment', jobId: null},
    ]);
  });

  it.each([
    ['NUL', {name: 'a\0b'}, 'invalid_text'],
    ['half an emoji', {name: '\ud83d'}, 'invalid_text'],
    ['no name', {name: ''}, 'invalid_record'],
    [
      'a day that does not exist',
      {createdAt: '2027-02-30T00:00:00.000Z'},
      'invalid_record',
    ],
    ['a malformed id', {id: '42'}, 'invalid_record'],
  ])('refuses only the record with %s', async (_fault, fields, code) => {
    const bad = aCustomer(fields);

    const {refused} = await phone.push(
      'customers',
      bad,
      aCustomer({name: 'Good'}),
    );

    expect(refused).toEqual([{id: bad.id, code}]);
    expect(await names()).toEqual(['Good']);
  });

  it('refuses changes that name no known collection', async () => {
    const changes = [null, {collection: 'constructor', record: customer}];

    expect((await phone.call('POST /sync', {changes})).body.refused).toEqual([
      {id: '', code: 'invalid_record'},
      {id: customer.id, code: 'invalid_record'},
    ]);
  });

  it("refuses new records past the account's limit", async () => {
    const fourth = aTag();
    await phone.push('tags', aTag(), aTag());

    const {refused} = await phone.push('tags', aTag(), fourth);

    expect(refused).toEqual([{id: fourth.id, code: 'record_limit'}]);
    expect(await phone.records()).toHaveLength(3);
  });

  it('still takes edits at the limit', async () => {
    await phone.push('customers', customer, aCustomer(), aCustomer());

    await phone.push('customers', version('Edited', 2027));

    expect(await names()).toContain('Edited');
  });

  it("cannot reach another account's record, even given its ids", async () => {
    await phone.push('customers', version('Mine', 2021));
    const stranger = await server.register();

    await stranger.push('customers', {
      ...version('Theirs', 2027),
      ownerId: phone.session.account.id,
    });

    expect(await names()).toEqual(['Mine']);
    expect(await stranger.records()).toMatchObject([
      {name: 'Theirs', ownerId: stranger.session.account.id},
    ]);
  });

  it('is refused whole with too many changes', async () => {
    const changes = Array(MAX_PUSH_CHANGES + 1).fill({
      collection: 'tags',
      record: aTag(),
    });

    expect((await phone.call('POST /sync', {changes})).body.code).toBe(
      'too_large',
    );
    expect(await phone.records()).toEqual([]);
  });

  it('is refused with a reply while a body far past the limit is still being sent', async () => {
    const {body} = await phone.call(
      'POST /sync',
      Buffer.alloc(4 * MAX_PUSH_BYTES),
    );

    expect(body.code).toBe('too_large');
  });

  it('may be gzipped', async () => {
    await pushGzipped({
      changes: [{collection: 'tags', record: aTag({name: 'Şofben'})}],
    });

    expect(await names()).toEqual(['Şofben']);
  });

  it('is measured after inflation', async () => {
    const {body} = await pushGzipped({
      changes: [],
      padding: ' '.repeat(MAX_PUSH_BYTES),
    });

    expect(body.code).toBe('too_large');
  });
});
