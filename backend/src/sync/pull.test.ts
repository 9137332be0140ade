import {
  aCustomer,
  aPayment,
  aRegularJob,
  aTag,
} from '@ustapad/dev/builders/records';
import {oneOfEachRecord} from '@ustapad/dev/server/oneOfEachRecord';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

import {MINUTE} from '../clock';

const idsOf = records => records.map(record => record.id);

describeOnBothStores(
  'a pull',
  {limits: {page: {records: 4, bytes: 15_000}}},
  server => {
    let phone;
    beforeEach(async () => {
      phone = await server.register();
    });

    it('is empty for a new account', async () => {
      expect(await phone.pull()).toEqual({
        changes: [],
        cursor: 0,
        more: false,
        serverTime: expect.stringMatching(/\.\d{3}Z$/),
        epoch: expect.any(String),
      });
    });

    it('brings an old offline edit that arrived after the last pull', async () => {
      await phone.push('tags', aTag({updatedAt: '2027-01-01T00:00:00.000Z'}));
      const {cursor} = await phone.pull();
      const late = aTag({updatedAt: '2001-01-01T00:00:00.000Z'});

      await phone.push('tags', late);

      expect(idsOf(await phone.records(cursor))).toEqual([late.id]);
    });

    it("misses nothing when the server's clock steps back", async () => {
      await phone.push('tags', aTag());
      const {cursor} = await phone.pull();

      server.passTime(-MINUTE);
      await phone.push('tags', aTag());

      expect(await phone.records(cursor)).toHaveLength(1);
    });

    it('includes deleted records', async () => {
      const deletedAt = '2027-03-01T10:00:00.120Z';

      await phone.push('tags', aTag({deletedAt}));

      expect(await phone.records()).toMatchObject([{deletedAt}]);
    });

    it('pages through all collections in the order they were pushed', async () => {
      const changes = oneOfEachRecord().reverse();

      await phone.call('POST /sync', {changes});

      expect((await phone.pull()).changes).toHaveLength(4);
      expect(idsOf(await phone.records())).toEqual(
        changes.map(change => change.record.id),
      );
    });

    it('gives only the collections that it names', async () => {
      await phone.call('POST /sync', {changes: oneOfEachRecord()});

      const {body} = await phone.call('GET /sync?collections=tags,jobs');

      expect(body.changes.map(change => change.collection).sort()).toEqual([
        'jobs',
        'tags',
      ]);
      expect(body.more).toBe(false);
    });

    it('gives a release-1 phone no collection that was added since', async () => {
      await phone.push('regularJobs', aRegularJob());

      expect((await phone.call('GET /sync')).body.changes).toEqual([]);
    });

    it('passes over a collection that only a newer release knows', async () => {
      await phone.push('tags', aTag());

      const {body} = await phone.call('GET /sync?collections=tags,vans');

      expect(body.changes).toHaveLength(1);
    });

    it('ends a page at the record that fills its bytes', async () => {
      const wordy = () => aCustomer({notes: 'ş'.repeat(5000)});
      await phone.push('customers', wordy(), wordy(), wordy());

      expect(await phone.pull()).toMatchObject({
        changes: {length: 2},
        more: true,
      });
      expect(await phone.records()).toHaveLength(3);
    });

    it("wakes on another device's push", async () => {
      const tablet = await phone.another();

      const {body} = await server.pullDuring(tablet, () =>
        phone.push('tags', aTag({name: 'New'})),
      );

      expect(body.changes).toMatchObject([
        {collection: 'tags', record: {name: 'New'}},
      ]);
    });

    it('keeps waiting through a wakeup that brings no news', async () => {
      const leaving = await phone.another();

      const {body} = await server.pullDuring(phone, async () => {
        await server.call('POST /auth/logout', leaving.session);
        await phone.push('tags', aTag());
      });

      expect(body.changes).toHaveLength(1);
    });

    it('answers empty when its wait runs out', async () => {
      expect(await phone.pull(0, 1)).toMatchObject({changes: [], cursor: 0});
    });

    it(
      "does not wait when it is past the account's cursor",
      {timeout: 20_000},
      async () => {
        expect(await phone.pull(999, 25)).toMatchObject({
          changes: [],
          cursor: 0,
          more: false,
        });
      },
    );

    it('misses none of the pushes made while it polls', async () => {
      async function write(collection, build) {
        for (let count = 0; count < 20; count++)
          await phone.push(collection, build());
      }
      let isWriting = true;
      const writers = Promise.all([
        write('tags', aTag),
        write('customers', aCustomer),
        write('payments', aPayment),
      ]).finally(() => (isWriting = false));

      const seen = [];
      let cursor = 0;
      while (isWriting) {
        const page = await phone.pull(cursor);
        seen.push(...page.changes);
        cursor = page.cursor;
      }
      await writers;

      expect([...seen, ...(await phone.records(cursor))]).toHaveLength(60);
    });
  },
);
