import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  namesOn,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

it('changes nothing when the phone is too full to save', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.storage.isFull = true;

  await expect(enterCustomer(phone)).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(namesOn(phone)).toEqual([]);
});

it('saves no part of an action when one of its records is invalid', async () => {
  const phone = await (await startTeam()).addPhone();

  await expect(enterCustomer(phone, {}, 10.5)).rejects.toMatchObject({
    code: 'invalid_record',
  });

  expect(namesOn(phone)).toEqual([]);
});

it("leaves the list and other customers' ledgers untouched by a payment", async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  const [payer, other] = [
    await enterCustomer(phone),
    await enterCustomer(phone),
  ];
  const {customers} = phone.shown;
  const otherLedger = phone.shown.ledgers.get(other);

  await enterPayment(phone, {customerId: payer});

  expect(phone.shown.customers).toBe(customers);
  expect(phone.shown.ledgers.get(other)).toBe(otherLedger);
});

it("does not offset one customer's debt with another's credit in the total", async () => {
  const phone = await (await startTeam()).addPhone();
  const debtor = await enterCustomer(phone, {}, 50_000);
  await enterCustomer(phone, {}, -7500);

  await enterPayment(phone, {customerId: debtor, amount: 20_000});

  expect(phone.shown.totals.owed).toBe(30_000);
});

it('turns a debt overdue when its day has passed with the app open', async () => {
  let now = new Date(2027, 2, 10, 23, 59).getTime();
  const phone = await (await startTeam()).addPhone({now: () => now});
  phone.device.setOnline(false);
  await enterJob(phone, {
    customerId: await enterCustomer(phone),
    amount: 50_000,
    dueDate: '2027-03-10',
  });
  expect(phone.shown.totals.overdue).toBe(0);

  now += 120_000;
  phone.device.setInFront(true);

  await expect.poll(() => phone.shown.totals.overdue).toBe(50_000);
});

it('counts every one of many payments saved at once', async () => {
  const phone = await (await startTeam()).addPhone();
  const customerId = await enterCustomer(phone);

  await Promise.all(
    Array.from({length: 20}, () =>
      enterPayment(phone, {customerId, amount: 100}),
    ),
  );

  expect(balanceOn(phone, customerId)).toBe(-2000);
});
