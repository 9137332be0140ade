import {enterCustomer, enterPayment} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {withReceiptNo} from './receipts';

async function receiptForNewPayment(phone) {
  const id = await enterPayment(phone, {
    customerId: await enterCustomer(phone),
  });
  return withReceiptNo(phone.account, phone.shown.records.payments.get(id));
}

it('numbers a payment that was saved a moment ago', async () => {
  const phone = await (await startTeam()).addPhone();

  expect((await receiptForNewPayment(phone)).receiptNo).toBe(1);
});

it('gives the payment without a number when offline', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);

  expect((await receiptForNewPayment(phone)).receiptNo).toBeNull();
});
