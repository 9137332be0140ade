import {aCustomer} from '@ustapad/dev/builders/records';
import {HttpDevice, TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {oneOfEachRecord} from '@ustapad/dev/server/oneOfEachRecord';
import {databaseForTest, serverForTest} from '@ustapad/dev/server/perTest';
import {hasPostgres} from '@ustapad/dev/server/testDatabase';
import {aJpeg} from '@ustapad/dev/server/testPhotos';
import {describe, expect, it} from 'vitest';

describe.skipIf(!hasPostgres)('a deleted account, in PostgreSQL', () => {
  const remove = phone =>
    phone.call('DELETE /account', {password: TEST_PASSWORD});

  async function fullAccount({url}) {
    const phone = await HttpDevice.register(url);
    const changes = oneOfEachRecord();
    const {id} = changes.find(each => each.collection === 'customers').record;
    await phone.call('POST /sync', {changes});
    await phone.call(`POST /statement-links/${id}`, {utcOffsetMinutes: 0});
    await phone.upload(await aJpeg());
    return phone;
  }

  async function ownersInEachTable(database) {
    const tables = await database.query(
      "select table_name from information_schema.columns where column_name = 'owner_id'",
    );
    return Promise.all(
      tables.map(({table_name}) =>
        database.query(`select owner_id from ${table_name}`),
      ),
    );
  }

  it("leaves no row in any table, and all of another account's", async () => {
    const database = await databaseForTest();
    const server = await serverForTest(database);
    const [leaving, staying] = [
      await fullAccount(server),
      await fullAccount(server),
    ];

    await remove(leaving);

    const owners = await ownersInEachTable(database);
    expect(owners).toEqual(
      Array(17).fill([{owner_id: staying.session.account.id}]),
    );
  });

  it('keeps nothing of pushes that arrive during or after the deletion', async () => {
    const database = await databaseForTest();
    const phone = await fullAccount(await serverForTest(database));
    async function pushUntilRefused() {
      for (;;) await phone.push('customers', aCustomer());
    }

    await Promise.all([
      expect(pushUntilRefused()).rejects.toThrow('unauthorized'),
      remove(phone),
    ]);

    expect((await ownersInEachTable(database)).flat()).toEqual([]);
  });
});
