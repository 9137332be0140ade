import {aJob} from '@ustapad/dev/builders/records';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  namesOn,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it, vi} from 'vitest';

import {confirmDeletion, deleteRecord, restoreRecord} from './deletion';

/** The office deletes a customer who owes 500.00, while the van is offline. */
async function deletedBehindTheVansBack() {
  let now = Date.now();
  const {addPhone} = await startTeam({now: () => now});
  const [office, van] = [
    await addPhone({now: () => now}),
    await addPhone({now: () => now}),
  ];
  const customerId = await enterCustomer(office, {}, 50_000);
  await syncAll(office, van);
  goOffline(van);
  await deleteRecord(office.account.db, 'customers', customerId);
  now += 500;
  return {office, van, customerId};
}

/** As a release without field stamps edits: the whole record is written anew. */
function rewrite(phone, customerId) {
  return phone.account.db.save(edit =>
    edit.putStamped('customers', {
      ...edit.get('customers', customerId),
      updatedAt: edit.now,
    }),
  );
}

it('deletes a customer and their entries under one stamp', async () => {
  const phone = await (await startTeam()).addPhone();
  const customerId = await enterCustomer(phone);
  const jobId = await enterJob(phone, {customerId});

  await deleteRecord(phone.account.db, 'customers', customerId);

  const {customers, jobs} = phone.shown.records;
  expect(namesOn(phone)).toEqual([]);
  expect(jobs.get(jobId).deletedAt).toBe(customers.get(customerId).deletedAt);
});

it('deletes a long history in a single write', async () => {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const customerId = await enterCustomer(phone);
  goOffline(phone);
  await db.save(edit => {
    for (let count = 0; count < 1000; count++)
      edit.create('jobs', aJob({customerId}));
  });
  const setMany = vi.spyOn(phone.device.platform.storage, 'setMany');

  await deleteRecord(db, 'customers', customerId);

  const deletionsByWrite = setMany.mock.calls.map(
    ([written]) =>
      [...written.values()].filter(json => JSON.parse(json)?.deletedAt).length,
  );
  expect(deletionsByWrite.filter(count => count > 0)).toEqual([1001]);
});

it('brings a customer back without an entry that was deleted before them', async () => {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const customerId = await enterCustomer(phone, {}, 50_000);
  await deleteRecord(db, 'payments', await enterPayment(phone, {customerId}));
  await deleteRecord(db, 'customers', customerId);

  await restoreRecord(db, 'customers', customerId);

  expect(balanceOn(phone, customerId)).toBe(50_000);
});

it('counts a deleted payment again after Undo', async () => {
  const phone = await (await startTeam()).addPhone();
  const customerId = await enterCustomer(phone, {}, 50_000);
  const paymentId = await enterPayment(phone, {customerId, amount: 20_000});
  await deleteRecord(phone.account.db, 'payments', paymentId);

  await restoreRecord(phone.account.db, 'payments', paymentId);

  expect(balanceOn(phone, customerId)).toBe(30_000);
});

it('points out an entry that arrives for a deleted customer', async () => {
  const {office, van, customerId} = await deletedBehindTheVansBack();

  await enterPayment(van, {customerId});
  await syncAll(office, van);

  expect(office.shown.conflicts).toMatchObject([
    {kind: 'entryForDeletedCustomer'},
  ]);
});

it('counts the late entry too when the customer is brought back', async () => {
  const {office, van, customerId} = await deletedBehindTheVansBack();
  await enterPayment(van, {customerId, amount: 20_000});
  await syncAll(office, van);

  await restoreRecord(office.account.db, 'customers', customerId);

  expect(balanceOn(office, customerId)).toBe(30_000);
});

it('points out entries left deleted when an older release revives their customer', async () => {
  const {office, van, customerId} = await deletedBehindTheVansBack();

  await rewrite(van, customerId);
  await syncAll(office, van);

  expect(van.shown.conflicts).toMatchObject([{kind: 'entriesStillDeleted'}]);
});

it('brings back the entries of a customer whom an older release revived', async () => {
  const {office, van, customerId} = await deletedBehindTheVansBack();
  await rewrite(van, customerId);
  await syncAll(office, van);

  await restoreRecord(van.account.db, 'customers', customerId);

  expect(balanceOn(van, customerId)).toBe(50_000);
});

it.each([
  ['a late entry', (van, customerId) => enterPayment(van, {customerId})],
  ['a revived customer', rewrite],
])('stops pointing out %s once the deletion is confirmed', async (_, work) => {
  const {office, van, customerId} = await deletedBehindTheVansBack();
  await work(van, customerId);
  await syncAll(office, van);

  await confirmDeletion(office.account.db, customerId);

  expect(office.shown.conflicts).toEqual([]);
});
