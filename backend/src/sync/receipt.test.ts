import {LIMITS} from '@ustapad/core/domain/records/limits';
import {aPayment, someSettings} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

const EARLIER = '2001-01-01T00:00:00.000Z';
const LATER = '2030-01-01T00:00:00.000Z';

describeOnBothStores('receipt numbers', {}, server => {
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });

  async function pay(fields) {
    const payment = aPayment(fields);
    await phone.push('payments', payment);
    return payment;
  }
  const nextNumber = async () => phone.receiptNoFor((await pay()).id);
  const storedNumbers = async () =>
    (await phone.records()).map(record => record.receiptNo);

  it('differ for payments that are asked about at once', async () => {
    const payments = await Promise.all([pay(), pay(), pay(), pay(), pay()]);

    const numbers = await Promise.all(
      payments.map(({id}) => phone.receiptNoFor(id)),
    );

    expect(numbers.sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('are the same each time that one payment is asked about', async () => {
    const {id} = await pay();

    expect(
      await Promise.all([phone.receiptNoFor(id), phone.receiptNoFor(id)]),
    ).toEqual([1, 1]);
  });

  it('reach other devices under the same stamp', async () => {
    const {id, updatedAt} = await pay();

    const {body} = await server.pullDuring(await phone.another(), () =>
      phone.receiptNoFor(id),
    );

    expect(body.changes).toMatchObject([
      {record: {id, updatedAt, receiptNo: 1}},
    ]);
  });

  it.each([null, 7])('survive a later push that brings %s', async receiptNo => {
    const payment = await pay();
    await phone.receiptNoFor(payment.id);

    await pay({...payment, updatedAt: LATER, amount: 5, receiptNo});

    expect(await phone.records()).toMatchObject([{amount: 5, receiptNo: 1}]);
  });

  it('are not reused after a deletion', async () => {
    const payment = await pay();
    await phone.receiptNoFor(payment.id);

    await pay({...payment, updatedAt: LATER, deletedAt: LATER});

    expect(await nextNumber()).toBe(2);
  });

  it('are kept from a backup, and counted on from', async () => {
    await pay({receiptNo: 41});

    await nextNumber();

    expect(await storedNumbers()).toEqual([41, 42]);
  });

  it('are dropped from a backup when another payment has them', async () => {
    await pay({receiptNo: 5, deletedAt: LATER});

    await pay({receiptNo: 5});

    expect(await storedNumbers()).toEqual([5, null]);
  });

  it('go to the first of two payments that bring the same one', async () => {
    await phone.push(
      'payments',
      aPayment({receiptNo: 5}),
      aPayment({receiptNo: 5}),
    );

    expect(await storedNumbers()).toEqual([5, null]);
  });

  it('are all that is taken from a push that loses', async () => {
    const payment = await pay({amount: 100});
    const {cursor} = await phone.pull();

    await pay({...payment, updatedAt: EARLIER, amount: 5, receiptNo: 9});

    expect(await phone.records(cursor)).toMatchObject([
      {amount: 100, updatedAt: payment.updatedAt, receiptNo: 9},
    ]);
  });

  it('are raised but never lowered by the settings', async () => {
    await phone.push('settings', someSettings({nextReceiptNo: 100}));

    await phone.push('settings', someSettings({nextReceiptNo: 1}));

    expect(await nextNumber()).toBe(100);
  });

  it('stop at the largest that a record can hold', async () => {
    await pay({receiptNo: LIMITS.receiptNo});

    await expect(nextNumber()).rejects.toThrow('No receipt numbers are left');
  });

  it("are not given for another account's payment", async () => {
    const {id} = await pay();
    const stranger = await server.register();

    await expect(stranger.receiptNoFor(id)).rejects.toThrow('not_found');
    expect(await storedNumbers()).toEqual([null]);
  });
});
