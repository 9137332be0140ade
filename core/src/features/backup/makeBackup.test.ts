import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {anyBook} from '@ustapad/dev/documents/anyBook';
import {
  backupIn,
  backupOf,
  backupTextOf,
} from '@ustapad/dev/documents/testBackups';
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {beforeEach, describe, expect, it} from 'vitest';

import {deleteRecord} from '../../data/actions/deletion/deletion';
import {createPlan} from '../../data/actions/installments/plans';
import {COLLECTIONS} from '../../domain/records/records';
import {makeBackup} from './makeBackup';
import {restoreBackup} from './restore/restore';

let team, phone, customerId;
beforeEach(async () => {
  team = await startTeam();
  phone = await team.addPhone();
  customerId = await enterCustomer(phone);
});

async function writtenFile() {
  return JSON.parse(await backupTextOf(phone));
}

async function payOnPlan(amount) {
  await enterJob(phone, {customerId, amount: 30_000});
  await createPlan(phone.account.db, crypto.randomUUID(), customerId, {
    total: 30_000,
    count: 3,
    frequency: 'monthly',
    firstDue: '2099-01-01',
  });
  const [installmentId] = phone.shown.records.installments.keys();
  await enterPayment(phone, {customerId, installmentId, amount});
}

function liveContent({records}) {
  return new Map(
    COLLECTIONS.flatMap(collection =>
      records[collection]
        .filter(record => record.deletedAt === null)
        .map(({ownerId, updatedAt, stamps, ...content}) => [
          `${collection}/${content.id}`,
          content,
        ]),
    ),
  );
}

describe('a backup', () => {
  it('holds deleted records and activity lines', async () => {
    await deleteRecord(phone.account.db, 'customers', customerId);

    const {customers, activities} = await writtenFile();

    expect(customers).toMatchObject([
      {id: customerId, deletedAt: expect.any(String)},
    ]);
    expect(activities.map(line => line.type)).toEqual([
      'customer_added',
      'customer_deleted',
    ]);
  });

  it('shows what is paid on each installment', async () => {
    await payOnPlan(15_000);

    expect((await writtenFile()).installments).toMatchObject([
      {paidAmount: 10_000, status: 'paid'},
      {paidAmount: 5_000, status: 'partial'},
      {paidAmount: 0, status: 'pending'},
    ]);
  });

  it('shows a fully paid plan as completed', async () => {
    await payOnPlan(30_000);

    expect((await writtenFile()).installmentPlans).toMatchObject([
      {status: 'completed'},
    ]);
  });

  it('counts receipts on from a deleted payment’s number', async () => {
    const paymentId = await enterPayment(phone, {customerId});
    await phone.sync();
    await phone.account.api.takeReceiptNo(paymentId);
    await phone.sync();
    await deleteRecord(phone.account.db, 'payments', paymentId);

    expect((await writtenFile()).settings).toMatchObject([{nextReceiptNo: 2}]);
  });

  it('is made offline, with the edits that are not sent yet', async () => {
    goOffline(phone);
    const id = await enterJob(phone, {customerId});

    expect((await writtenFile()).jobs).toMatchObject([{id}]);
  });

  it('is refused until the whole book has been downloaded', async () => {
    await phone.client.signOut();
    team.server.setConditions({offline: true, only: 'GET /sync'});
    await phone.client.signIn(phone.login);

    await expect(makeBackup(phone.account)).rejects.toMatchObject({
      code: 'book_not_ready',
    });
  });

  it('gives the same book back, whatever the book became in between', async () => {
    const roundTrip = fc.asyncProperty(
      anyBook,
      anyBook,
      async (book, laterBook) => {
        await restoreBackup(phone.account, book, 'replace');
        const backup = await backupOf(phone);
        await restoreBackup(phone.account, laterBook, 'replace');

        await restoreBackup(phone.account, backup, 'replace');
        await phone.sync();

        expect(liveContent(await backupOf(phone))).toEqual(liveContent(book));
      },
    );

    await fc.assert(roundTrip, {seed: 2027, numRuns: 30});
  });

  it('of version 1 restores in this release', async () => {
    const bytes = readFileSync(
      new URL('../../../../dev/releases/1/backup.json', import.meta.url),
    );

    await restoreBackup(phone.account, await backupIn(bytes), 'replace');

    const balances = [...phone.shown.ledgers.values()].map(
      ({customer, balance}) => [customer.name, balance],
    );
    expect(Object.fromEntries(balances)).toEqual({
      'İsmail Işık': 15_000,
      'Çağla Öztürk': -2_550,
    });
  });
});
