import {aPayment, aTag} from '@ustapad/dev/builders/records';
import {HttpDevice} from '@ustapad/dev/server/HttpDevice';
import {databaseForTest, serverForTest} from '@ustapad/dev/server/perTest';
import {pullDuring} from '@ustapad/dev/server/pullDuring';
import {hasPostgres} from '@ustapad/dev/server/testDatabase';
import {beforeEach, describe, expect, it} from 'vitest';

describe.skipIf(!hasPostgres)(
  'two servers started at once on one database',
  () => {
    let database, one, other, phone;
    const startTwo = () =>
      Promise.all([serverForTest(database), serverForTest(database)]);

    beforeEach(async () => {
      database = await databaseForTest();
      [one, other] = await startTwo();
      phone = await HttpDevice.register(one.url);
    });
    const pullOnOtherDuring = act =>
      pullDuring(other, phone.via(other.url), act);

    it("wake each other's waiting pulls", async () => {
      const {body} = await pullOnOtherDuring(() => phone.push('tags', aTag()));

      expect(body.changes).toHaveLength(1);
    });

    it('answer 503 while the database is down', async () => {
      await database.takeDown();

      const answers = await Promise.all([
        phone.call('GET /health'),
        phone.call('GET /sync'),
        phone.call('POST /sync', {changes: []}),
        phone.call('POST /auth/refresh', phone.session),
      ]);

      expect(answers.map(answer => answer.status)).toEqual([
        503, 503, 503, 503,
      ]);
    });

    it('heal once it is back, wakeups included', async () => {
      const {body} = await pullOnOtherDuring(async () => {
        await database.takeDown();
        await database.bringUp();
        await phone.push('tags', aTag());
      });

      expect(body.changes).toHaveLength(1);
    });

    it('store none of a push whose last statement fails', async () => {
      await database.query('alter table books add check (record_count < 2)');
      await expect(phone.push('tags', aTag(), aTag())).rejects.toThrow(
        'server_error',
      );

      await phone.push('tags', aTag({name: 'Alone'}));

      expect(await phone.records()).toMatchObject([{name: 'Alone'}]);
    });

    it('keep the epoch over a restart', async () => {
      const {epoch} = await phone.pull();

      await startTwo();

      expect((await phone.pull()).epoch).toBe(epoch);
    });

    it('begin one new epoch on data that last ran elsewhere', async () => {
      const payment = aPayment();
      const {epoch} = await phone.push('payments', payment);
      await database.query("update installation set fingerprint = 'elsewhere'");

      await startTwo();

      expect((await phone.pull()).epoch).not.toBe(epoch);
      expect(await phone.receiptNoFor(payment.id)).toBeGreaterThan(1000);
    });
  },
);
