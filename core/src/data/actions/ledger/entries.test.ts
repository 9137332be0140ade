import {
  balanceOn,
  enterCustomer,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {LAST_WRITE_KEY} from '../../db/cacheKeys';
import {deleteRecord} from '../deletion/deletion';
import {savePayment} from './entries';

async function phoneWithDebtor() {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  return {
    phone,
    db: phone.account.db,
    customerId: await enterCustomer(phone, {}, 50_000),
  };
}

it('carries a debt over as an opening job', async () => {
  const {phone, customerId} = await phoneWithDebtor();

  expect(phone.shown.ledgers.get(customerId).jobs).toMatchObject([
    {kind: 'opening', amount: 50_000},
  ]);
});

it('carries a credit over as a negative balance', async () => {
  const phone = await (await startTeam()).addPhone();

  expect(balanceOn(phone, await enterCustomer(phone, {}, -7500))).toBe(-7500);
});

it('writes nothing when a payment is saved again unchanged', async () => {
  const {phone, db, customerId} = await phoneWithDebtor();
  const id = await enterPayment(phone, {customerId});
  const lastWrite = await db.storage.read(LAST_WRITE_KEY);

  await savePayment(db, id, phone.shown.records.payments.get(id));

  expect(await db.storage.read(LAST_WRITE_KEY)).toBe(lastWrite);
});

it('notes a correction with the amounts before and after', async () => {
  const {phone, db, customerId} = await phoneWithDebtor();
  const id = await enterPayment(phone, {customerId, amount: 15_000});

  await savePayment(db, id, {
    ...phone.shown.records.payments.get(id),
    amount: 8000,
  });

  const [newest] = await db.feed.newestFirst();
  expect(newest).toMatchObject({
    type: 'payment_edited',
    amountBefore: 15_000,
    amountAfter: 8000,
  });
});

it('leaves a payment deleted when its open form is saved afterwards', async () => {
  const {phone, db, customerId} = await phoneWithDebtor();
  const id = await enterPayment(phone, {customerId});
  await deleteRecord(db, 'payments', id);

  await savePayment(db, id, phone.shown.records.payments.get(id));

  const [newest] = await db.feed.newestFirst();
  expect(newest.type).toBe('payment_deleted');
});
