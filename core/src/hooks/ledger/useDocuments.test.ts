import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterPayment,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, describe, expect, it} from 'vitest';

import {useReceipt} from './useDocuments';

let phone, customerId;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  customerId = await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
});

describe('asking for a receipt', () => {
  async function receiptFor(fields = {}) {
    const paymentId = await enterPayment(phone, {customerId, ...fields});
    return (await renderHook(phone, useReceipt)).current(paymentId);
  }

  it('numbers it online', async () => {
    expect(await receiptFor()).toMatchObject({
      isNumbered: true,
      fileName: 'receipt-1-ayse.pdf',
    });
  });

  it('still makes it offline', async () => {
    goOffline(phone);

    expect(await receiptFor()).toMatchObject({isNumbered: false});
  });

  it('is refused for a write-off', async () => {
    await expect(receiptFor({kind: 'write_off'})).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
